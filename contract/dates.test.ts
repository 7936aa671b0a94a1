import fc from 'fast-check';
import { DateTime } from 'luxon';

import { addDays, dateInZone } from './dates';
import { canApply, nextTerm, statusOn } from './membership';
import { findClashes } from './schedule';

fc.configureGlobal({ seed: 20270612, numRuns: 500 });
// The worker's later files share fast-check.
afterAll(() => fc.resetConfigureGlobal());

const instant = fc
  .date({ min: new Date('2020-01-01'), max: new Date('2060-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const date = instant.map((iso) => iso.slice(0, 10));

test('the date in a zone agrees with Luxon', () => {
  const zone = fc.constantFrom(
    'Asia/Singapore',
    'Asia/Yangon',
    'America/Santiago',
    'Pacific/Kiritimati',
  );
  fc.assert(
    fc.property(instant, zone, (iso, name) => {
      expect(dateInZone(iso, name)).toBe(DateTime.fromISO(iso, { zone: name }).toISODate());
    }),
  );
});

test.each([
  ['2027-06-12', '2028-06-11'],
  ['2028-02-29', '2029-02-28'],
  ['2027-03-01', '2028-02-29'],
  ['2027-01-01', '2027-12-31'],
])('a term from %s runs through %s', (startsAt, expiresAt) => {
  expect(nextTerm(null, startsAt)).toEqual({ startsAt, expiresAt });
});

test('a new term neither overlaps the old one nor starts in the past, and lasts a year', () => {
  fc.assert(
    fc.property(date, fc.integer({ min: -40, max: 40 }), (expiry, shift) => {
      const today = addDays(expiry, shift);
      const { startsAt, expiresAt } = nextTerm(expiry, today);
      expect(startsAt).toBe(shift > 0 ? today : addDays(expiry, 1));
      expect([addDays(startsAt, 364), addDays(startsAt, 365)]).toContain(expiresAt);
    }),
  );
});

test('a member is active through her expiry date, and may renew from 30 days before it', () => {
  fc.assert(
    fc.property(date, fc.integer({ min: -35, max: 5 }), (expiresAt, shift) => {
      const today = DateTime.fromISO(expiresAt, { zone: 'utc' }).plus({ days: shift }).toISODate();
      const card = { status: 'Active', renewalPending: false, expiresAt };
      expect(statusOn(card, today)).toBe(shift > 0 ? 'Expired' : 'Active');
      expect(canApply(card, today)).toBe(shift >= -30);
    }),
  );
});

test('a clash needs shared time with something that is still on', () => {
  const span = (from, to) => ({
    startAt: `2027-06-12T${from}:00:00.000Z`,
    endAt: `2027-06-12T${to}:00:00.000Z`,
  });
  const schedule = [
    span(10, 12),
    span(11, 13),
    { ...span(12, 14), cancelledByOrganiser: true },
    span(14, 15),
  ];
  expect(findClashes(schedule, [span(12, 14)])).toEqual([span(11, 13)]);
});
