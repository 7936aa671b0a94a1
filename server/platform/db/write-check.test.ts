import { Unavailable } from './unavailable';

// In the sandbox, where the timers can be faked.
const { PATIENCE, writeCheck } = jest.requireActual('./write-check');

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const checkWith = (trial) => writeCheck({ ...PATIENCE, trial, stalled: 'Stalled' });

test('a flood of checks makes one write, until a write fails', async () => {
  const trial = jest.fn(async () => undefined);
  const { check, failed } = checkWith(trial);
  await Promise.all([check(), check()]);
  await check();
  expect(() => failed(new Unavailable('Full'))).toThrow('Full');
  await check();
  await check();
  expect(trial.mock.calls).toEqual([[false], [true]]);
});

test('writes that begin to hang just after a check fail one within half a minute', async () => {
  const trial = jest.fn(() => new Promise(() => undefined)).mockResolvedValueOnce(undefined);
  const { check } = checkWith(trial);
  await check();
  const causes = [];
  for (let second = 0; second < 30; second++) {
    check().catch(({ message }) => causes.push(message));
    await jest.advanceTimersByTimeAsync(1000);
  }
  expect([causes[0], trial.mock.calls.length]).toEqual(['Stalled', 2]);
});
