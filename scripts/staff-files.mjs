import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { build } from 'esbuild';
import { transform } from 'lightningcss';

import { ESBUILD_TARGET, LIGHTNING_TARGETS } from './oldest-browsers.js';

const ENTRY_POINTS = [
  { in: 'server/backoffice/style.css', out: 'back-office' },
  { in: 'server/backoffice/script.ts', out: 'back-office' },
  { in: 'server/features/door/script.ts', out: 'door' },
  { in: 'server/features/support/browser/on-call.ts', out: 'on-call' },
  { in: 'worker/back-office.ts', out: 'back-office-worker' },
];

/** Writes the back office's scripts and style sheet into `folder`. */
export async function buildStaffFiles(folder) {
  await build({
    entryPoints: ENTRY_POINTS,
    outdir: folder,
    bundle: true,
    minify: true,
    target: ESBUILD_TARGET,
  });
  // esbuild leaves :is(), lists in :not() and properties such as padding-block as they are.
  const filename = join(folder, 'back-office.css');
  const code = readFileSync(filename);
  writeFileSync(
    filename,
    transform({ filename, code, minify: true, targets: LIGHTNING_TARGETS }).code,
  );
}
