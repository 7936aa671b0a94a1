import { act, renderHook } from '@testing-library/react-native';

import { learnServerTime, useNow } from './clock';
import { correctionAfter } from './clock-error';

const NINE = Date.parse('2027-06-06T13:00:00Z');
const MINUTE = 60_000;

/** An answer that took 200 ms, to a phone whose clock is `error` ahead. */
const answer = (error) => ({
  sentAt: NINE + error + 300,
  receivedAt: NINE + error + 500,
  serverTime: NINE,
});

test('a right clock is left alone, and a wrong one is never set ahead of the server', () => {
  expect(correctionAfter(0, answer(0))).toBe(0);
  expect(correctionAfter(0, answer(4 * MINUTE))).toBe(-4 * MINUTE - 500);
  expect(correctionAfter(0, answer(-4 * MINUTE))).toBe(4 * MINUTE - 500);
});

test('a slow answer, or one with no date, spoils nothing, and one from another day is not believed', () => {
  expect(correctionAfter(0, { ...answer(0), receivedAt: NINE + 9000 })).toBe(0);
  expect(correctionAfter(7, { ...answer(0), serverTime: NaN })).toBe(7);
  expect(correctionAfter(0, answer(24 * 60 * MINUTE))).toBe(0);
});

test('screens get the new minute just as it turns on the server', () => {
  jest.useFakeTimers({ now: NINE + 4 * MINUTE + 123 });
  const { result, unmount } = renderHook(useNow);
  act(() => learnServerTime(new Date(NINE - 7000).toUTCString(), Date.now()));
  act(() => jest.advanceTimersByTime(6999));
  expect(Date.parse(result.current)).toBeLessThan(NINE);
  act(() => jest.advanceTimersByTime(1));
  expect(Date.parse(result.current)).toBeGreaterThanOrEqual(NINE);
  unmount();
  jest.useRealTimers();
});
