/** All that i18n-js uses of make-plural. The web build takes this in place of its rules for every language. */
export function en(count: number): 'one' | 'other' {
  return count === 1 ? 'one' : 'other';
}
