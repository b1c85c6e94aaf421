// A worker does not inherit its parent's TypeScript loader. The package has engine.ts, bundled, in
// this file's place.
import { register } from "tsx/esm/api";

register();

export const { open, answer, close } = await import("./engine.ts");
