import { invalid } from '../../platform/errors';

export function refuseCapacityBelow(seatsTaken: number, capacity: number): void {
  if (capacity < seatsTaken) {
    throw invalid({ capacity: `Capacity cannot be below the seats taken (${seatsTaken}).` });
  }
}
