import { statSync } from "node:fs";

export type FileState<Content> = {
  /** Changes whenever the file does. */
  revision: string;
  modifiedMs: number;
  content: Content;
};

/**
 * Gives what `read` makes of a file, or null while there is none, and reads again only after a
 * change. Asking the file system each time costs microseconds, and misses no change as events can.
 */
export function watchFile<Content>(
  path: string,
  read: (sizeBytes: number) => Content,
): () => FileState<Content> | null {
  let known: FileState<Content> | null = null;
  return () => {
    const stats = statSync(path, { throwIfNoEntry: false });
    if (!stats) return null;
    const revision = `${stats.ino}-${stats.size}-${stats.ctimeMs}`;
    if (known?.revision !== revision) {
      known = { revision, modifiedMs: stats.mtimeMs, content: read(stats.size) };
    }
    return known;
  };
}
