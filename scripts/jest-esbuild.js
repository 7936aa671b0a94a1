// Compiles the server for Jest as the build does. Babel's preset for phones takes far longer, and
// gives slower code.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const { extname } = require('node:path');
const { pathToFileURL } = require('node:url');

const { transformSync, version } = require('esbuild');

const recipe = version + readFileSync(module.filename, 'utf8');

module.exports = {
  getCacheKey: (source, file) =>
    createHash('sha256').update(recipe).update(file).update(source).digest('hex'),
  process: (source, file) =>
    transformSync(source, {
      sourcefile: file,
      loader: extname(file).slice(1),
      format: 'cjs',
      target: 'node20',
      jsx: 'automatic',
      // Modules are strict, and CommonJS is not unless it says so.
      banner: '"use strict";',
      sourcemap: true,
      supported: { 'dynamic-import': false },
      define: { 'import.meta.url': JSON.stringify(pathToFileURL(file)) },
    }),
};
