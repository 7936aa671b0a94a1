// Burmese follows an address with no space, and a sentence's last mark is no part of it.
const START = String.raw`https?://|www\.|(?:[a-z\d-]+\.)+[a-z]{2,}(?=/\w)`;
const BRACKETED = String.raw`\([^\s()]*\)`;
const WEB_ADDRESS = new RegExp(
  String.raw`\b((?:${START})(?:[^\s<>"()\u1000-\u109f]|${BRACKETED})*(?:[\w/=#%&+\u0b80-\u0bff-]|${BRACKETED}))`,
  'i',
);

const IS_MARKED = /^(https?:\/\/|www\.)/i;

/** Cuts a text into plain parts and web addresses. */
export function withAddresses(text: string): { text: string; url?: string }[] {
  return text.split(WEB_ADDRESS).map((part, index, parts) => {
    // The end of an email or a path is no address. Safari before 16.4 cannot look behind in a pattern.
    const isTail = !IS_MARKED.test(part) && /[@./]$/.test(parts[index - 1] ?? '');
    const isAddress = index % 2 === 1 && !isTail;
    return { text: part, url: isAddress ? part.replace(/^(?!https?:)/i, 'https://') : undefined };
  });
}
