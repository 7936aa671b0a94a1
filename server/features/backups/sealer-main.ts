import { rmSync } from 'node:fs';

import { type Sealing, writeSealed } from './sealed-file';
import { removeGently } from './sparing-the-disk';

// The program that `backupJob` starts, so that the server goes on answering meanwhile.

async function main(sealing: Sealing): Promise<void> {
  process.once('exit', () => rmSync(sealing.workFolder, { recursive: true, force: true }));
  // The server has been killed, and would never remove the plain copy.
  process.once('disconnect', () => process.exit(1));
  try {
    await writeSealed(sealing).finally(() => removeGently(sealing.workFolder));
    process.exit(0);
  } catch (error) {
    process.stderr.write((error as Error).message, () => process.exit(1));
  }
}

process.once('message', (sealing: Sealing) => void main(sealing));
