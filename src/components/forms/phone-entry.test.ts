import { getExampleNumber } from 'libphonenumber-js';
import examples from 'libphonenumber-js/examples.mobile.json';

import { COUNTRIES } from '@/constants/countries';

import { countryThatDoubts, homeCodeOf, toEntry, toNumber } from './phone-entry';

test.each([
  ['+65', '9123 4567', '+6591234567'],
  ['+65', '6591234567', '+6591234567'],
  ['+65', '6512 3456', '+6565123456'],
  ['+65', '091234567', '+6591234567'],
  ['+65', '0000 0001', '+6500000001'],
  ['+65', '+63 917 123 4567', '+639171234567'],
  ['+65', '(+63) 0917-123-4567', '+639171234567'],
  ['+65', '0063 917 123 4567', '+639171234567'],
  ['+65', '+39 06 1234 5678', '+390612345678'],
  ['+62', '62 812 3456 789', '+628123456789'],
  ['+91', '91234 56789', '+919123456789'],
  ['+95', '၀၉ ၄၂၁ ၂၃၄ ၅၆၇', '+959421234567'],
  ['+44', '07400 123456', '+447400123456'],
  ['', '+855 12 345 678', '+85512345678'],
  ['', '12 345 678', '12345678'],
  ['+63', ' ', ''],
])('beside "%s", "%s" is "%s"', (code, text, number) => {
  expect(toNumber({ code, text })).toBe(number);
});

test.each(COUNTRIES)('a mobile of $code is understood however it is written', ({ name, code }) => {
  const mobile = getExampleNumber(name.slice(-2), examples);
  for (const text of [
    mobile.formatNational(),
    mobile.formatInternational(),
    mobile.number.slice(1),
  ])
    expect(toNumber({ code, text })).toBe(mobile.number);
  expect(toEntry(mobile.number, '+44')).toEqual({ code, text: mobile.nationalNumber });
  expect(countryThatDoubts(mobile.number)).toBeUndefined();
  expect(countryThatDoubts(`${mobile.number}0000`)?.code).toBe(code);
  expect(countryThatDoubts(mobile.number.slice(0, -3))?.code).toBe(code);
});

test('a stored number of a country that is not listed is shown whole, and is not doubted', () => {
  expect(toEntry('+85512345678', '+65')).toEqual({ code: '', text: '+85512345678' });
  expect(toEntry('+447400123456', '+44')).toEqual({ code: '+44', text: '7400123456' });
  expect(countryThatDoubts('+85512345678')).toBeUndefined();
});

test('a nationality gives its calling code, also as a spreadsheet words it', () => {
  const words = [
    'Filipino',
    'PHILIPPINES',
    'Indonesian',
    'Burmese',
    'Indian',
    'Sri Lankan',
    'Thai',
    '',
  ];
  expect(words.map(homeCodeOf)).toEqual(['+63', '+63', '+62', '+95', '+91', '+94', '', '']);
});
