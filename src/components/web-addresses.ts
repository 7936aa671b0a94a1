// Burmese follows an address with no space, and a sentence's last mark is no part of it.
const WEB_ADDRESS =
  /\b((?:https?:\/\/|www\.)(?:[^\s<>"()\u1000-\u109f]|\([^\s()]*\))*(?:[\w/=#%&+-]|\([^\s()]*\)))/i;

/** Cuts a text into plain parts and web addresses. */
export function withAddresses(text: string): { text: string; url?: string }[] {
  return text.split(WEB_ADDRESS).map((part, index) => ({
    text: part,
    url: index % 2 === 0 ? undefined : part.replace(/^www\./i, 'https://$&'),
  }));
}
