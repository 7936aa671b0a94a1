import fc from 'fast-check';
import { IANAZone } from 'luxon';

import { HOUR } from '../testing/client';
import { zoneNamed } from './zones';

const CLOCK_CHANGES = [
  ['Europe/London', '2027-03-28T01:00Z'],
  ['America/Havana', '2027-11-07T05:00Z'],
  ['Australia/Lord_Howe', '2027-10-02T15:30Z'],
  ['Asia/Singapore', '1981-12-31T16:00Z'],
];

test.each(CLOCK_CHANGES)('%s has its true offset on each side of a change', (name, change) => {
  const near = fc.integer({ min: -50 * HOUR, max: 50 * HOUR }).map((ms) => Date.parse(change) + ms);
  const seen = new Set();
  fc.assert(
    fc.property(near, (time) => {
      seen.add(zoneNamed(name).offset(time));
      expect(zoneNamed(name).offset(time)).toBe(IANAZone.create(name).offset(time));
    }),
    { seed: 1 },
  );
  expect(seen.size).toBe(2);
});
