import { installPrograms, jestCommand } from './programs.mjs';
import { runAside } from './steps.mjs';
import { timed } from './timing.mjs';

// Hermes's compiler is not published for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

/** The lanes run side by side. Both builds share one, as each of them uses every core. */
const LANES = [
  { Prettier: 'npx prettier --check --cache --cache-location .cache/prettier .' },
  { ESLint: 'npx eslint --concurrency 2 --max-warnings 0 .' },
  {
    tsc: 'npx tsc --noEmit --incremental --tsBuildInfoFile .cache/tsc.json',
    'tsc, service worker': 'npx tsc --project worker',
  },
  {
    'Web and server build': 'node scripts/build.mjs',
    'iOS and Android export': `npx expo export --platform ios --platform android --output-dir .cache/phone ${bytecode}`,
  },
];

async function passes(lane) {
  for (const [name, command] of Object.entries(lane))
    if (!(await timed(`  ${name}`, () => runAside(command)))) return false;
  return true;
}

await timed('System packages', installPrograms);
const results = await timed('Those, side by side', () => Promise.all(LANES.map(passes)));
if (results.includes(false)) process.exit(1);

// One after the other, since each keeps every core busy, and together they starve the browsers.
for (const [name, command] of [
  ['Jest', jestCommand()],
  ['Playwright', 'npx playwright test'],
])
  if (!(await timed(name, () => runAside(command, { isLive: true })))) process.exit(1);
