import { STORAGE_KEYS } from '@/constants/storage';

// A browser has no keychain.

export async function readTokens(): Promise<string | null> {
  return localStorage.getItem(STORAGE_KEYS.tokens);
}

export async function writeTokens(text: string): Promise<void> {
  localStorage.setItem(STORAGE_KEYS.tokens, text);
}

export async function deleteTokens(): Promise<void> {
  localStorage.removeItem(STORAGE_KEYS.tokens);
}
