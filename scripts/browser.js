const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

/** The Chromium to test with: CHROMIUM_PATH, else one on PATH. Undefined means Playwright's own. */
function findChromium() {
  const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    (process.env.PATH ?? '').split(delimiter).map((folder) => join(folder, name)),
  );
  return process.env.CHROMIUM_PATH ?? onPath.find((file) => existsSync(file));
}

module.exports = { findChromium };
