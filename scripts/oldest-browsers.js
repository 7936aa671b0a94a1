/** The web app and the staff's pages work from these on. `e2e/old-browsers.spec.ts` holds them to it. */
const OLDEST = { chrome: 85, safari: 15 };

const ESBUILD_TARGET = Object.entries(OLDEST).map(([name, version]) => name + version);

const LIGHTNING_TARGETS = Object.fromEntries(
  Object.entries(OLDEST).map(([name, version]) => [name, version << 16]),
);

module.exports = { OLDEST, ESBUILD_TARGET, LIGHTNING_TARGETS };
