// Runs the test files that have one of the given words in their path.
import { sep } from 'node:path';

import { installPrograms, jestCommand } from './programs.mjs';
import { filesIn, run } from './steps.mjs';
import { timed } from './timing.mjs';

const words = process.argv.slice(2);
const chosen = ['contract', 'scripts', 'server', 'src', 'e2e']
  .flatMap(filesIn)
  .map((file) => file.replaceAll(sep, '/'))
  .filter((file) => words.some((word) => file.includes(word)));
const forJest = chosen.filter((file) => /\.test\.tsx?$/.test(file));
const forPlaywright = chosen.filter((file) => file.endsWith('.spec.ts'));

if (forJest.length + forPlaywright.length === 0) {
  console.error('Give a word from the path of a test file, as in: npm run test:only -- notices');
  process.exit(1);
}

installPrograms();
await timed('Build', () => run('node scripts/build.mjs'));
if (forJest.length > 0) await timed('Jest', () => run(jestCommand(forJest)));
if (forPlaywright.length > 0)
  await timed('Playwright', () => run(`npx playwright test ${forPlaywright.join(' ')}`));
