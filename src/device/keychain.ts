import * as SecureStore from 'expo-secure-store';

// Readable while an iPhone is locked, and kept out of backups, so that restoring one on another
// phone does not sign her in there.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Null if there is none. It fails if the keychain cannot be read, which may pass. */
export function readSecret(name: string): Promise<string | null> {
  return SecureStore.getItemAsync(name, OPTIONS);
}

/** Null deletes it. */
export function writeSecret(name: string, text: string | null): Promise<void> {
  return text === null
    ? SecureStore.deleteItemAsync(name, OPTIONS)
    : SecureStore.setItemAsync(name, text, OPTIONS);
}
