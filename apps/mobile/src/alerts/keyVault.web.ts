// A browser has neither a keychain nor a backup, so this entry stands in for both.
const NAME = "backup.restoreKey";

export async function readRestoreKey(): Promise<string | null> {
  return localStorage.getItem(NAME);
}

export async function writeRestoreKey(key: string): Promise<void> {
  localStorage.setItem(NAME, key);
}
