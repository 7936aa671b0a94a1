import { installPrograms, jestCommand } from './programs.mjs';
import { runAside } from './steps.mjs';
import { timed } from './timing.mjs';

// Hermes's compiler is not published for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

await timed('System packages', installPrograms);

/** The lanes run side by side. Steps that use every core share one. */
const LANES = [
  { Prettier: 'npx prettier --check --cache --cache-location .cache/prettier .' },
  { ESLint: 'npx eslint --max-warnings 0 .' },
  {
    tsc: 'npx tsc --noEmit --incremental --tsBuildInfoFile .cache/tsc.json',
    'tsc, service worker': 'npx tsc --project worker',
  },
  {
    'Web and server build': 'node scripts/build.mjs',
    'iOS and Android export': `npx expo export --platform ios --platform android --output-dir .cache/phone ${bytecode}`,
    Jest: jestCommand(),
  },
];

async function passes(lane) {
  for (const [name, command] of Object.entries(lane))
    if (!(await timed(`  ${name}`, () => runAside(command, { isLive: name === 'Jest' }))))
      return false;
  return true;
}

const results = await timed('Those, side by side', () => Promise.all(LANES.map(passes)));
if (results.includes(false)) process.exit(1);

// Alone, since other work starves the browsers.
if (!(await timed('Playwright', () => runAside('npx playwright test', { isLive: true }))))
  process.exit(1);
