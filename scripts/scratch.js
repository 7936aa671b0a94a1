const { existsSync, mkdtempSync, statfsSync } = require('node:fs');
const { tmpdir } = require('node:os');
const { join } = require('node:path');

const MEMORY = '/dev/shm';
/** Twice what a run of all the tests holds at its peak. */
const ROOM_BYTES = 6 * 2 ** 30;

function hasRoomInMemory() {
  if (process.env.SCRATCH_ON_DISK || !existsSync(MEMORY)) return false;
  const { bavail, bsize } = statfsSync(MEMORY);
  return bavail * bsize >= ROOM_BYTES;
}

/** A new folder for a throwaway database: in memory where there is room, so no commit waits for a disk. */
function scratchFolder(prefix) {
  return mkdtempSync(join(hasRoomInMemory() ? MEMORY : tmpdir(), prefix));
}

module.exports = { scratchFolder };
