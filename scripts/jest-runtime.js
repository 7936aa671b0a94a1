// Jest loads all code anew for each test file, in a sandbox where it never gets warm. Here only the
// tests and their helpers go in the sandbox, and a worker loads the rest once, as Node does.
const { readFileSync } = require('node:fs');
const Module = require('node:module');
const { join } = require('node:path');

const argon2 = require('@node-rs/argon2');
const { default: Runtime } = require('jest-runtime');

const compiler = require('./jest-esbuild');

/** Tests and their helpers, apart from the two helpers that a worker keeps for all its files. */
const IN_SANDBOX = /\.test\.ts$|[\\/]testing[\\/](?!push-service|templates)/;

const ROOT = join(__dirname, '..');
const resolveFilename = Module._resolveFilename;
Module._resolveFilename = (name, ...rest) =>
  resolveFilename(
    name.replace(/^@(\/|contract\/)/, (_, to) => join(ROOT, to === '/' ? 'src/' : to)),
    ...rest,
  );
for (const extension of ['.ts', '.tsx'])
  require.extensions[extension] = (module, file) =>
    module._compile(compiler.process(readFileSync(file, 'utf8'), file).code, file);

// The built server has React's production build. The other takes a stack trace for each element.
const mode = process.env.NODE_ENV;
process.env.NODE_ENV = 'production';
for (const name of ['react', 'react/jsx-runtime', 'react-dom/server']) require(name);
process.env.NODE_ENV = mode;

// Tests sign in thousands of times. The hashes are real, but made at the least cost that argon2 allows.
const { hash } = argon2;
argon2.hash = (password) => hash(password, { memoryCost: 8, timeCost: 1 });

module.exports = class extends Runtime {
  constructor(config, environment, ...rest) {
    super(config, environment, ...rest);
    // Fastify tells an error from an answer by `instanceof`, and the sandbox has an Error of its own.
    Object.setPrototypeOf(environment.global.Error.prototype, Error.prototype);
  }

  requireModuleOrMock(from, name) {
    if (from.includes('node_modules')) return super.requireModuleOrMock(from, name);
    const load = Module.createRequire(from);
    const file = load.resolve(name);
    return IN_SANDBOX.test(file) ? super.requireModuleOrMock(from, name) : load(file);
  }
};
