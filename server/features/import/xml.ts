// The few facts that are taken from a workbook's XML before its reader has it. Any name may have a prefix.

export function tagsIn(xml: string, name: string): string[] {
  return xml.match(new RegExp(`<(\\w+:)?${name}\\s("[^"]*"|'[^']*'|[^>"'])*>`, 'g')) ?? [];
}

/** Their values are still escaped. */
export function attributesOf(tag: string): Partial<Record<string, string>> {
  const attributes: Record<string, string> = {};
  for (const [, name = '', , value = ''] of tag.matchAll(/(\w+)=(["'])(.*?)\2/g))
    attributes[name] = value;
  return attributes;
}

/** Such as "x:", if the part's names have one. */
export function prefixIn(part: Buffer): string {
  return /<(\w+:)?\w+[\s>]/.exec(part.toString('utf8', 0, 1000))?.[1] ?? '';
}

const ESCAPES: Record<string, string> = { amp: '&', apos: "'", quot: '"', lt: '<', gt: '>' };

export function unescaped(value: string): string {
  return value.replace(/&(\w+);/g, (whole, name: string) => ESCAPES[name] ?? whole);
}
