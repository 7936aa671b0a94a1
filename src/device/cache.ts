import { Directory, Paths } from 'expo-file-system';

/** Of the phone app's own cache. */
export function deleteCacheFolders(names: readonly string[]): void {
  for (const name of names) {
    try {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    } catch {
      // It must not cost her what she is sending, and is tried again at the next start.
    }
  }
}
