import { TICKET } from './client';

/** For a server that finds out quickly, and remembers no health check. */
export const IMPATIENT = { lockMs: 600, trialMs: 300, trustMs: 0 };

export async function expectUnhealthy({ guest, staff }, cause) {
  const health = await guest.get('/health');
  expect([health.status, health.text]).toEqual([503, expect.not.stringMatching(cause)]);
  expect(/Nothing can be saved\.[^<]*/.exec((await staff.get('')).text)?.[0]).toMatch(cause);
}

export async function expectHealthy({ guest, staff }, her) {
  // On a busy machine an impatient check may miss its time.
  while ((await guest.get('/health')).status !== 200);
  while ((await staff.get('')).text.includes('Nothing can be saved'));
  expect((await her.post('/me/tickets', TICKET)).status).toBe(201);
}
