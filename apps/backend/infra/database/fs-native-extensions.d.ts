// Held at 1.5: version 1.6, the first with types of its own, crashes Node 20 on import.
declare module "fs-native-extensions" {
  /** Takes an exclusive lock on an open file, unless another holds it. */
  export function tryLock(fd: number): boolean;
}
