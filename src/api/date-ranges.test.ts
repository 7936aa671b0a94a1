import fc from 'fast-check';
import { DateTime } from 'luxon';

import { periodOf } from './date-ranges';

test('date filters agree with Luxon’s days, Monday-to-Sunday weeks and months', () => {
  const moments = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2040-01-01'),
    noInvalidDate: true,
  });
  const iso = (time) => time.toJSDate().toISOString();
  fc.assert(
    fc.property(moments, (moment) => {
      const now = DateTime.fromJSDate(moment);
      const next = (unit) => now.plus({ [unit]: 1 });
      expect(
        ['today', 'thisWeek', 'nextWeek', 'thisMonth', 'nextMonth'].map((range) =>
          periodOf(range, iso(now)),
        ),
      ).toEqual([
        { to: iso(now.endOf('day')) },
        { to: iso(now.endOf('week')) },
        { from: iso(next('week').startOf('week')), to: iso(next('week').endOf('week')) },
        { to: iso(now.endOf('month')) },
        { from: iso(next('month').startOf('month')), to: iso(next('month').endOf('month')) },
      ]);
    }),
    { seed: 20270612, numRuns: 300 },
  );
});
