import { IANAZone, type Zone } from 'luxon';

import { DAY_MS } from '@contract/dates';

/** Luxon asks Intl for each offset, which is most of the time that a long table takes. */
class RememberingZone extends IANAZone {
  /** By UTC day. Null for one on which the clocks change. */
  private readonly offsets = new Map<number, number | null>();

  override offset(time: number): number {
    const dayStart = Math.floor(time / DAY_MS) * DAY_MS;
    if (!this.offsets.has(dayStart)) {
      const offset = super.offset(dayStart);
      this.offsets.set(dayStart, offset === super.offset(dayStart + DAY_MS) ? offset : null);
    }
    return this.offsets.get(dayStart) ?? super.offset(time);
  }
}

const zones = new Map<string, Zone>();

export function zoneNamed(name: string): Zone {
  const zone = zones.get(name) ?? new RememberingZone(name);
  zones.set(name, zone);
  return zone;
}
