import type { Instant } from '@contract/dates';

export function now(): Instant {
  return new Date().toISOString();
}
