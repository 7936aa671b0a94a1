import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { test as base } from '@playwright/test';

import { serveSettings, startCommand } from '../server/testing/command';
import { emptyFolder, removeFolders } from '../server/testing/machine';

/** Each test gets the built demo, on its own copy of sample data that is made once. */
export const test = base.extend({
  seededFolder: [
    async ({}, provide) => {
      const folder = mkdtempSync(join(tmpdir(), 'charity-demo-'));
      await (await startCommand('demo', await serveSettings(), folder)).stop();
      await provide(folder);
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
  demo: async ({ seededFolder }, provide) => {
    const folder = emptyFolder();
    cpSync(seededFolder, folder, { recursive: true });
    const demo = await startCommand('demo', await serveSettings(), folder);
    await provide(demo);
    await demo.stop('SIGKILL');
    removeFolders();
  },
});
