import { email, newPassword, phone, text } from './fields';
import { applicationInput } from './membership';

function read(schema, typed) {
  const result = schema.safeParse(typed);
  return result.success ? result.data : result.error.issues[0].message;
}

test.each([
  ['+65 9123 4567', '+6591234567'],
  ['(+65) 9123-4567', '+6591234567'],
  ['+65.9123.4567', '+6591234567'],
  ['+၉၅ ၉ ၁၂၃ ၄၅၆ ၇၈၀', '+959123456780'],
  ['+௯௧ ௯௮௭௬௫ ௪௩௨௧௦', '+919876543210'],
  ['\u202a+65\u00a09123\u20114567\u202c', '+6591234567'],
  ['＋６５９１２３４５６７', '+6591234567'],
  ['+65\ufe0d9123\u00ad4567', '+6591234567'],
  ['+65\u061c 9123\u{e0001}\u3164 4567', '+6591234567'],
  ['+65/9123/4567', '+6591234567'],
  ['+65 9123\u2e3a4567', '+6591234567'],
  ['+65 6123 4567/8', 'INVALID_PHONE'],
  ['+65 9123 4567 / 9876 5432', 'INVALID_PHONE'],
  ['9123 4567', 'NEEDS_COUNTRY_CODE'],
  ['+0812345678', 'NEEDS_COUNTRY_CODE'],
  ['+1234567', 'INVALID_PHONE'],
  ['+1234567890123456', 'INVALID_PHONE'],
  ['+65 call me', 'INVALID_PHONE'],
  [' ', 'REQUIRED'],
])('the phone number %s reads as %s', (typed, expected) => {
  expect(read(phone, typed)).toBe(expected);
});

test.each([
  [' Name@Example.ORG\n', 'name@example.org'],
  ['name+hub@example.org\u200b', 'name+hub@example.org'],
  ['name@example', 'INVALID_EMAIL'],
  ['a@example.org, b@example.org', 'INVALID_EMAIL'],
  ['a@example.org\r\nBcc: b@example.org', 'INVALID_EMAIL'],
])('the email %j reads as %s', (typed, expected) => {
  expect(read(email, typed)).toBe(expected);
});

test.each([
  ['abc', 'WEAK_PASSWORD'],
  ['abcdef1', 'WEAK_PASSWORD'],
  ['abcdefgh', 'WEAK_PASSWORD'],
  ['12345678', 'WEAK_PASSWORD'],
  [' abcdef1', ' abcdef1'],
  ['စကားဝှက်၁၂', 'စကားဝှက်၁၂'],
])('the password %j gives %j', (typed, expected) => {
  expect(read(newPassword, typed)).toBe(expected);
});

test.each([
  ['  🙂🙂🙂  ', '🙂🙂🙂'],
  ['🙂🙂🙂🙂', 'TOO_LONG'],
  [' 🙂 ', 'TOO_SHORT'],
  ['<b>', '<b>'],
  ['\u200b\u200b', 'REQUIRED'],
  ['a\0b', 'BAD_CHARACTER'],
  ['a\ud83d', 'BAD_CHARACTER'],
  [undefined, 'REQUIRED'],
  [12, 'INVALID'],
])('text of 2 to 3 code points: %j gives %j', (typed, expected) => {
  expect(read(text({ min: 2, max: 3 }), typed)).toBe(expected);
});

test.each([
  ['permitLast4', ' 567a ', '567A'],
  ['permitLast4', '၅၆၇a', '567A'],
  ['permitLast4', 'G1234567A', 'INVALID_PERMIT'],
  ['permitLast4', '12ß', 'INVALID_PERMIT'],
  ['dateOfBirth', '1992-02-29', '1992-02-29'],
  ['dateOfBirth', '1991-02-29', 'INVALID_DATE'],
  ['dateOfBirth', '0090-01-01', 'INVALID_DATE'],
  ['dateOfBirth', '2011-06-12', '2011-06-12'],
  ['dateOfBirth', '2011-06-13', 'TOO_YOUNG'],
  ['dateOfBirth', '2027-06-11', 'TOO_YOUNG'],
  ['dateOfBirth', 'yesterday', 'INVALID_DATE'],
  ['dateOfBirth', '2027-06-12', 'NOT_IN_PAST'],
  ['agreeToTerms', false, 'MUST_AGREE'],
])('%s: %j gives %j', (name, typed, expected) => {
  expect(read(applicationInput(() => '2027-06-12').shape[name], typed)).toBe(expected);
});
