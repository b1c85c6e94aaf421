import { findGribFiles } from "../../../infra/source/gribFiles";
import { describeError } from "../../../lib/describeError";
import type { ListFiles } from "./modelFile";

export function folderSource(folder: string): ListFiles {
  return async () => {
    const files = await findGribFiles(folder).catch((cause: unknown) => {
      throw new Error(`cannot be read: ${describeError(cause)}`, { cause });
    });
    if (files.length === 0) throw new Error(`${folder} holds no GRIB files`);
    return files.map(({ name, path, version }) => ({
      name,
      key: `${name} ${version}`,
      read: (decode) => decode({ path }),
    }));
  };
}
