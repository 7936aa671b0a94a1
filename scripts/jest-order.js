// Jest starts the slowest files first, but on a new checkout it can only guess them from their size.
const { default: Sequencer } = require('@jest/test-sequencer');

/** The first also fills Babel's cache for each phone, which files that ran beside it would each do again. */
const FIRST = /api[\\/]push\.test|bad-input|-model\.test|data-safety|servers\.test/;

module.exports = class extends Sequencer {
  sort(tests) {
    const isFirst = ({ path }) => FIRST.test(path);
    return super.sort(tests).sort((a, b) => isFirst(b) - isFirst(a));
  }
};
