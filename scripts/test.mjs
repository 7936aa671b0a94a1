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

async function sideBySide(start) {
  const results = await timed('Those, side by side', () => Promise.all(start()));
  if (results.includes(false)) process.exit(1);
}

await timed('System packages', installPrograms);
await sideBySide(() => LANES.map(passes));
// Each has a worker for every core, and uses the time that the other's tests spend waiting.
await sideBySide(() => [
  timed('  Jest', () => runAside(`${jestCommand()} --maxWorkers 100%`, { isLive: true })),
  passes({ Playwright: 'npx playwright test' }),
]);
