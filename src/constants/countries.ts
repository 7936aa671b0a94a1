export interface Country {
  /** The key of its text. */
  name: string;
  code: string;
  /** The fewest and most digits of a mobile number, after the code. */
  digits: readonly [number, number];
  /** At home its numbers are written with a 0 in front, which is left out after the code. */
  hasTrunkZero: boolean;
  /** Matches the nationality as the app stores it, and as staff or she may have written it. */
  people: RegExp;
}

/** Those that a phone field offers. A number of any other is typed whole. */
export const COUNTRIES = [
  { name: 'countrySG', code: '+65', digits: [8, 8], hasTrunkZero: false, people: /singapore/i },
  {
    name: 'countryPH',
    code: '+63',
    digits: [10, 10],
    hasTrunkZero: true,
    people: /[fp]h?il+ip|pin[ao]y/i,
  },
  { name: 'countryID', code: '+62', digits: [9, 12], hasTrunkZero: true, people: /indonesia/i },
  {
    name: 'countryMM',
    code: '+95',
    digits: [8, 10],
    hasTrunkZero: true,
    people: /myanmar|burm|မြန်မာ/i,
  },
  { name: 'countryIN', code: '+91', digits: [10, 10], hasTrunkZero: true, people: /india/i },
  { name: 'countryLK', code: '+94', digits: [9, 9], hasTrunkZero: true, people: /lanka/i },
  { name: 'countryMY', code: '+60', digits: [9, 10], hasTrunkZero: true, people: /malaysia/i },
] as const satisfies readonly Country[];

export type ListedCountry = (typeof COUNTRIES)[number];

/** The calling code of a phone field in which she types the whole number. */
export const NO_CODE = '';
