import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join, relative, sep } from 'node:path';

import { build } from 'esbuild';

import { ESBUILD_TARGET } from './oldest-browsers.js';
import { filesIn } from './steps.mjs';

/** Writes the service worker for the web build in `folder`. */
export function buildServiceWorker(folder) {
  const page = readFileSync(join(folder, 'index.html'), 'utf8');
  const scripts = filesIn(join(folder, '_expo'))
    .filter((file) => file.endsWith('.js'))
    .map((file) => `/${relative(folder, file).replaceAll(sep, '/')}`);
  const release = {
    // Scripts are named by their content.
    name: createHash('sha256')
      .update(page + scripts)
      .digest('hex')
      .slice(0, 16),
    shell: ['/', ...scripts.filter((path) => page.includes(path))],
    parts: scripts.filter((path) => !page.includes(path)),
  };
  return build({
    entryPoints: ['worker/service-worker.ts'],
    outdir: folder,
    bundle: true,
    minify: true,
    target: ESBUILD_TARGET,
    define: { RELEASE: JSON.stringify(release) },
  });
}
