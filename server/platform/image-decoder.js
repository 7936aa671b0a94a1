/* global __dirname */
// Stands in for dist/image-decoder.js when the server runs from its source, as it does in tests.
const { outputFiles } = require('esbuild').buildSync({
  entryPoints: [`${__dirname}/image-decoder-main.ts`],
  bundle: true,
  platform: 'node',
  packages: 'external',
  supported: { 'dynamic-import': false },
  write: false,
});
require('node:vm').compileFunction(outputFiles[0].text, ['require'])(require);
