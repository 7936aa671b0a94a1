import * as SecureStore from 'expo-secure-store';

import { STORAGE_KEYS } from '@/constants/storage';

// Kept out of backups, so that restoring one on another phone does not sign her in there.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export function readTokens(): Promise<string | null> {
  return SecureStore.getItemAsync(STORAGE_KEYS.tokens, OPTIONS);
}

export function writeTokens(text: string): Promise<void> {
  return SecureStore.setItemAsync(STORAGE_KEYS.tokens, text, OPTIONS);
}

export function deleteTokens(): Promise<void> {
  return SecureStore.deleteItemAsync(STORAGE_KEYS.tokens, OPTIONS);
}
