import { folded } from '../../platform/folding';

/** Names are compared in this form, since Nur’aini, Nur Aini and Nuraini are one name. */
export function searchable(name: string): string {
  return folded(name).replace(/[\s'`.,-]/g, '');
}

const MAX_WORDS = 8;

export function wordsOf(name: string): string[] {
  return name
    .split(/[\s,]+/)
    .map(searchable)
    .filter(Boolean)
    .slice(0, MAX_WORDS);
}

/** A word more or less, another order or other spacing leaves it the same name. */
export function isSameName(one: string, other: string): boolean {
  if (one === other || searchable(one) === searchable(other)) return true;
  const [these = [], those = []] = [one, other].map((name) => wordsOf(name.replace(/[.-]/g, ' ')));
  return these.every((word) => those.includes(word)) || those.every((word) => these.includes(word));
}
