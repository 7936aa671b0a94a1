import { installPrograms, jestCommand } from './programs.mjs';
import { runAside } from './steps.mjs';
import { timed } from './timing.mjs';

// Hermes's compiler is not published for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

await timed('System packages', installPrograms);

const passes = (name, command, options) => timed(`  ${name}`, () => runAside(command, options));

/** Nothing waits for these, so they fill the cores while SQLite is compiled. */
const CHECKS = {
  Prettier: 'npx prettier --check --cache --cache-location .cache/prettier .',
  ESLint: 'npx eslint --max-warnings 0 .',
  tsc: 'npx tsc --noEmit --incremental --tsBuildInfoFile .cache/tsc.json',
  'tsc, service worker': 'npx tsc --project worker',
  'iOS and Android export': `npx expo export --platform ios --platform android --max-workers 1 --output-dir .cache/phone ${bytecode}`,
};

async function passesJest() {
  const isBuilt = await passes('Build', 'node scripts/build.mjs');
  return isBuilt && passes('Jest', jestCommand(), { isLive: true });
}

const results = await timed('Those, side by side', () =>
  Promise.all([
    passesJest(),
    ...Object.entries(CHECKS).map(([name, command]) => passes(name, command, { givesWay: true })),
  ]),
);
if (results.includes(false)) process.exit(1);

// Alone, since other work starves the browsers.
if (!(await timed('Playwright', () => runAside('npx playwright test', { isLive: true }))))
  process.exit(1);
