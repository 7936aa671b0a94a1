const { build } = require('esbuild');

/** What the server runs as processes of their own, by the name of each one's built file. */
const CHILD_PROGRAMS = {
  'image-decoder': 'server/platform/image-decoder-main.ts',
  'backup-sealer': 'server/features/backups/sealer-main.ts',
  'table-reader': 'server/features/import/reader-main.ts',
};

/** Jest calls this once before all tests, which run the server from its source. */
module.exports = () =>
  build({
    entryPoints: CHILD_PROGRAMS,
    outdir: '.cache/children',
    bundle: true,
    platform: 'node',
    // With its packages in it, a program starts in half the time. These have native code.
    external: ['sharp', 'better-sqlite3', 'pg'],
    mainFields: ['module', 'main'],
    supported: { 'dynamic-import': false },
  });
module.exports.CHILD_PROGRAMS = CHILD_PROGRAMS;
