// A browser has no keychain.

export async function readSecret(name: string): Promise<string | null> {
  return localStorage.getItem(name);
}

export async function writeSecret(name: string, text: string | null): Promise<void> {
  if (text === null) localStorage.removeItem(name);
  else localStorage.setItem(name, text);
}
