// Jest loads every package anew for each test file, in a sandbox where code runs slower. These keep
// nothing between tests and no test replaces them, so a worker loads them once, as Node does.
const { createRequire } = require('node:module');

const { default: Runtime } = require('jest-runtime');

/** Not libphonenumber-js, which refuses an object that was made in the sandbox. */
const LOADED_ONCE =
  /^(@fastify|better-sqlite3|fast-json-stringify|fastify|kysely|luxon|mailparser|nodemailer|pg|sharp|smtp-server|zod)(\/|$)/;

module.exports = class extends Runtime {
  constructor(config, environment, ...rest) {
    super(config, environment, ...rest);
    // Fastify tells an error from an answer by `instanceof`, and the sandbox has an Error of its own.
    Object.setPrototypeOf(environment.global.Error.prototype, Error.prototype);
  }

  requireModuleOrMock(from, name) {
    return LOADED_ONCE.test(name)
      ? createRequire(from)(name)
      : super.requireModuleOrMock(from, name);
  }
};
