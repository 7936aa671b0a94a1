import { statfsSync } from 'node:fs';

import { Unavailable } from '../unavailable';

/** The database could not be written, for want of room or because the disk is failing. */
export class DiskFull extends Unavailable {
  constructor(detail: string) {
    super(`The disk that holds DATA_DIR is full, or cannot be written (${detail}).`);
  }
}

/** Gives a `DiskFull` if that is what `error` means, and otherwise `error`. */
export function blameDisk(error: unknown): unknown {
  const { code = '' } = error as { code?: string };
  return /^SQLITE_(FULL|IOERR)/.test(code) ? new DiskFull(code) : error;
}

export function requireRoom(folder: string, neededBytes: number): void {
  const { bavail, bsize } = statfsSync(folder);
  const inMb = (bytes: number): string => `${(bytes / 1e6).toFixed(1)} MB`;
  if (bavail * bsize < neededBytes) {
    throw new DiskFull(`${inMb(bavail * bsize)} free, ${inMb(neededBytes)} needed`);
  }
}
