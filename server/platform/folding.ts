import { plainCharacters } from '@contract/fields';

/** Drops case and Latin accents. The marks of Burmese and Tamil are letters, and stay. */
export function folded(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.trim().toLowerCase();
  return plainCharacters(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase();
}

/** Many texts as one, in which a search looks for folded words. */
export function textToSearch(texts: (string | null | undefined)[]): string {
  return folded(texts.filter(Boolean).join(' '));
}
