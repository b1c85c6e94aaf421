import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";

import backup from "../../plugins/keyBackup.json";

const NAME = "restoreKey";

/** The keychain outlives an uninstall on iOS. On Android only this file does, through the backup. */
function backedUpCopy(): File {
  return new File(Paths.document, backup.keyFile);
}

export async function readRestoreKey(): Promise<string | null> {
  const secured = await SecureStore.getItemAsync(NAME);
  if (secured !== null) return secured;
  const copy = backedUpCopy();
  return copy.exists ? copy.text() : null;
}

export async function writeRestoreKey(key: string): Promise<void> {
  backedUpCopy().write(key);
  await SecureStore.setItemAsync(NAME, key);
}
