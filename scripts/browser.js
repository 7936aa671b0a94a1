const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

function findOnPath(names) {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return names
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((file) => existsSync(file));
}

/** The Chromium to test with: CHROMIUM_PATH, else one on PATH. Undefined means Playwright's own. */
function findChromium() {
  return process.env.CHROMIUM_PATH ?? findOnPath(['chromium', 'chromium-browser', 'google-chrome']);
}

/** Chromium without its windows and toolbars, which take longer to open than many a test runs. */
function findHeadlessShell() {
  return process.env.CHROMIUM_PATH ?? findOnPath(['chromium-headless-shell']);
}

module.exports = { findChromium, findHeadlessShell };
