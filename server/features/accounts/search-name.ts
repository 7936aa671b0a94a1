import { plainCharacters } from '@contract/fields';

/** Drops case and Latin accents. The marks of Burmese and Tamil are letters, and stay. */
export function searchable(text: string): string {
  if (/^[ -~]*$/.test(text)) return text.trim().toLowerCase();
  return plainCharacters(text)
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[\u2018\u2019]/g, "'")
    .toLowerCase();
}
