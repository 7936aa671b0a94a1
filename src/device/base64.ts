/** One letter for each byte. */
export function toLetters(bytes: ArrayBuffer): string {
  return Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join('');
}

export function toBase64(bytes: ArrayBuffer): string {
  return btoa(toLetters(bytes));
}

export function fromBase64(base64: string): ArrayBuffer {
  return Uint8Array.from(atob(base64), (letter) => letter.charCodeAt(0)).buffer;
}
