// Makes the docs' pictures from a new demo. Given names, it makes only those.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { chromium } from '@playwright/test';
import sharp from 'sharp';

import browsers from './browser.js';
import { PICTURES } from './picture-scenes.mjs';
import { run } from './steps.mjs';

async function freePort() {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

function whenRunning(demo) {
  return new Promise((done, fail) => {
    demo.stdout.on('data', (data) => String(data).includes('The demo is running') && done());
    demo.once('exit', () => fail(new Error('The demo did not start.')));
  });
}

/** One that fails keeps its old file, and does not stop the others. */
async function makePictures(names, browser, baseURL) {
  for (const name of names) {
    const contexts = [];
    const newPage = async (options) => {
      const context = await browser.newContext({ baseURL, reducedMotion: 'reduce', ...options });
      contexts.push(context);
      context.setDefaultTimeout(20_000);
      return context.newPage();
    };
    const file = `docs/images/${name}.png`;
    try {
      const { size } = await sharp(await PICTURES[name](newPage))
        .png({ palette: true, dither: 0, effort: 10 })
        .toFile(file);
      console.log(`${file}, ${Math.round(size / 1000)} kB`);
    } catch (error) {
      console.error(`Failed: ${file}\n${error.message}`);
      process.exitCode = 1;
    }
    for (const context of contexts) await context.close();
  }
}

const names = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(PICTURES);
if (!names.every((name) => name in PICTURES)) {
  console.error(`The pictures are: ${Object.keys(PICTURES).join(', ')}`);
  process.exit(1);
}

const [folder, port] = [mkdtempSync(join(tmpdir(), 'charity-pictures-')), await freePort()];
const demo = spawn(process.execPath, [resolve('dist/cli.js'), 'demo'], {
  cwd: folder,
  env: { ...process.env, HOST: '127.0.0.1', PORT: String(port) },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const stopped = once(demo, 'exit');
let browser;
try {
  await whenRunning(demo);
  browser = await chromium.launch({ executablePath: browsers.findChromium() });
  await makePictures(names, browser, `http://127.0.0.1:${port}`);
} finally {
  await browser?.close();
  demo.kill();
  await stopped;
  rmSync(folder, { recursive: true });
}
// Help shows the same pictures.
run('node scripts/build.mjs');
