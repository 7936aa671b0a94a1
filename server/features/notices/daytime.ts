import { type Hub, localNow } from '../../platform/context';

export const DAYTIME = { fromHour: 9, untilHour: 20 };

/** For what is no reason to wake her. */
export function isDaytime(hub: Hub): boolean {
  const { hour } = localNow(hub);
  return hour >= DAYTIME.fromHour && hour < DAYTIME.untilHour;
}
