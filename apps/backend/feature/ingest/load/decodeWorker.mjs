// A worker does not inherit its parent's TypeScript loader. The package has decodeTask.ts, bundled,
// in this file's place.
import { register } from "tsx/esm/api";

register();

export default (await import("./decodeTask.ts")).default;
