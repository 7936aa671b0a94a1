import { GUEST, reduceSession } from './reducer';

const hers = { status: 'signedIn', accountId: 'her' };
const expired = { status: 'expired', accountId: 'her' };

test.each([
  [GUEST, { type: 'restored', accountId: 'her', hasTokens: true }, hers],
  [GUEST, { type: 'restored', accountId: 'her', hasTokens: false }, expired],
  [GUEST, { type: 'restored', accountId: null, hasTokens: true }, GUEST],
  [GUEST, { type: 'expired' }, GUEST],
  [hers, { type: 'expired' }, expired],
  [expired, { type: 'signedIn', accountId: 'other' }, { status: 'signedIn', accountId: 'other' }],
  [expired, { type: 'signedOut' }, GUEST],
])('%j after %j is %j', (before, event, after) => {
  expect(reduceSession(before, event)).toEqual(after);
});

test('signing in again is a new session, so that answers to the old one are dropped', () => {
  expect(reduceSession(hers, { type: 'signedIn', accountId: 'her' })).not.toBe(hers);
});
