import { join } from "node:path";

export const ROOT = join(import.meta.dirname, "../..");
export const MOBILE_DIR = join(ROOT, "apps/mobile");
