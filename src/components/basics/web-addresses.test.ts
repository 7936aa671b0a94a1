import { withAddresses } from './web-addresses';

test.each([
  ['See https://example.org/a?b=1&c=2.', ['https://example.org/a?b=1&c=2']],
  [
    '(www.example.org), or HTTP://example.org/x_(y)!',
    ['https://www.example.org', 'HTTP://example.org/x_(y)'],
  ],
  ['https://example.org/aကို ဖွင့်ပါ။', ['https://example.org/a']],
  ['Sign up at forms.gle/xyz, not and/or.', ['https://forms.gle/xyz']],
  ['https://example.org/தமிழ்.', ['https://example.org/தமிழ்']],
  ['Write to me@example.org/help, or see.https://example.org', ['https://example.org']],
  ['javascript:alert(1) tel:999 https:// awww.nice', []],
])('the addresses in %j', (text, urls) => {
  const parts = withAddresses(text);
  expect(parts.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(parts.map((part) => part.text).join('')).toBe(text);
});
