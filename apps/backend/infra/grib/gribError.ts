/** A file that cannot be read. The message names the cause, and the caller adds the file's name. */
export class GribError extends Error {
  override name = "GribError";
}

export function damaged(detail: string): GribError {
  return new GribError(`damaged GRIB data: ${detail}`);
}
