/* global __dirname, __filename */
// Stands in for dist/table-reader.js when the server runs from its source, as it does in tests.
const { outputFiles } = require('esbuild').buildSync({
  entryPoints: [`${__dirname}/reader-main.ts`],
  bundle: true,
  platform: 'node',
  packages: 'external',
  write: false,
});
require('node:vm').compileFunction(outputFiles[0].text, ['require', '__dirname'], {
  filename: __filename,
})(require, __dirname);
