import { statSync } from 'node:fs';
import { basename } from 'node:path';

import { Unavailable } from '../unavailable';

function identify(file: string): string | undefined {
  const stats = statSync(file, { bigint: true, throwIfNoEntry: false });
  return stats && `${stats.dev} ${stats.ino}`;
}

/**
 * SQLite goes on writing to an open file that has been deleted, and those writes end with the
 * process. Gives a check that the database and its log are still the files that they are now.
 */
export function watchFiles(database: string): () => void {
  const opened = [database, `${database}-wal`].map((file) => ({ file, id: identify(file) }));
  return () => {
    const lost = opened.find(({ file, id }) => identify(file) !== id);
    if (lost)
      throw new Unavailable(
        `${basename(lost.file)} in DATA_DIR was deleted, moved or replaced while it was in use.`,
      );
  };
}
