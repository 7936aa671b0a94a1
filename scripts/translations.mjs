// Writes a sheet for each language, for a native speaker to check. It takes the folder to write in.
import { mkdirSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, resolve } from 'node:path';

import { build } from 'esbuild';

const [folder = 'translation-sheets'] = process.argv.slice(2);
const outfile = resolve('.cache/translation-sheets.js');

// The texts are TypeScript, which Node 20 cannot read.
await build({
  entryPoints: ['scripts/translation-sheets.mjs'],
  outfile,
  bundle: true,
  platform: 'node',
  packages: 'external',
});
const { SHEET_NAMES, sheetFor } = createRequire(import.meta.url)(outfile);

mkdirSync(folder, { recursive: true });
for (const [language, name] of Object.entries(SHEET_NAMES)) {
  const file = join(folder, `${name}.csv`);
  writeFileSync(file, await sheetFor(language));
  console.log(file);
}
