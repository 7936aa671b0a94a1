import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { build } from 'esbuild';

import childPrograms from './child-programs.js';
import { buildServiceWorker } from './service-worker.mjs';
import { buildStaffFiles } from './staff-files.mjs';
import { buildStaffHelp } from './staff-help.mjs';
import { filesIn, run, runAside, whenChanged } from './steps.mjs';

const SHARED_INPUTS = ['contract', 'scripts', 'package.json', 'package-lock.json', 'tsconfig.json'];
const { dependencies } = JSON.parse(readFileSync('package.json', 'utf8'));

async function buildWeb() {
  rmSync('dist/web', { recursive: true, force: true });
  run('npx expo export --platform web --output-dir dist/web');
  await buildStaffFiles('dist/web');
  await buildServiceWorker('dist/web');
  for (const file of filesIn('dist/web').filter((name) => /\.(js|css)$/.test(name))) {
    const content = readFileSync(file);
    writeFileSync(`${file}.br`, brotliCompressSync(content));
    writeFileSync(`${file}.gz`, gzipSync(content, { level: 9 }));
  }
}

function buildCommand() {
  return build({
    entryPoints: { cli: 'server/main/cli.ts', ...childPrograms.CHILD_PROGRAMS },
    outdir: 'dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    // These have native code, or are loaded on demand. With the others bundled, a start takes two
    // thirds of the time and 10 MB less, and gets React's production build whatever NODE_ENV says.
    external: Object.keys(dependencies),
    mainFields: ['module', 'main'],
    minifyWhitespace: true,
    lineLimit: 200,
    define: { 'process.env.NODE_ENV': '"production"' },
    banner: { js: '#!/usr/bin/env node' },
  });
}

async function buildSqlite() {
  if (existsSync('node_modules/better-sqlite3/build/Release/better_sqlite3.node')) return;
  console.error('Installing SQLite. That takes two minutes if it has to be compiled.');
  if (!(await runAside('npm rebuild better-sqlite3'))) process.exit(1);
}

const sqlite = buildSqlite();

await whenChanged(
  {
    stamp: 'dist/web/.built',
    inputs: [
      ...SHARED_INPUTS,
      ...['src', 'worker', 'assets', 'public', 'server/backoffice', 'server/features/door'],
      'server/features/support/browser',
      ...['app.config.ts', 'babel.config.js', 'metro.config.js'],
    ],
    output: 'dist/web/index.html',
    message: 'Building the web app.',
  },
  buildWeb,
);

await whenChanged(
  {
    stamp: 'dist/.built',
    inputs: [...SHARED_INPUTS, 'server'],
    output: 'dist/cli.js',
    message: 'Building the server.',
  },
  buildCommand,
);

await whenChanged(
  {
    stamp: 'dist/help/.built',
    inputs: ['docs', 'scripts', 'package-lock.json'],
    output: 'dist/help/start.html',
    message: 'Building the staff’s manual.',
  },
  () => buildStaffHelp('dist/help'),
);

await sqlite;
