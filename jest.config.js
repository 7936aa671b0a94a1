const { availableParallelism } = require('node:os');

// Expo's own fetch needs a phone. Without it, tests reach the server through Node's.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const shared = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@contract/(.*)$': '<rootDir>/contract/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.cache'],
};

const node = {
  ...shared,
  runtime: '<rootDir>/scripts/jest-runtime.js',
  transform: { '\\.(js|tsx?)$': '<rootDir>/scripts/jest-esbuild.js' },
};

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.tsx'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/phone-mocks.ts'],
    moduleNameMapper: {
      ...shared.moduleNameMapper,
      '^axios$': 'axios/dist/node/axios.cjs',
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(i18n-js|make-plural|bignumber.js|'),
    ),
  };
}

module.exports = {
  // More than there are cores, since many tests wait out a real timeout.
  maxWorkers: Math.ceil(availableParallelism() * 1.5),
  globalSetup: '<rootDir>/scripts/child-programs.js',
  testSequencer: '<rootDir>/scripts/jest-order.js',
  testTimeout: 120_000,
  projects: [
    {
      ...node,
      displayName: 'node',
      testMatch: ['<rootDir>/{contract,scripts,server,src}/**/*.test.ts'],
      testPathIgnorePatterns: ['/postgres/'],
    },
    {
      ...node,
      displayName: 'postgres',
      globalSetup: '<rootDir>/server/testing/postgres-start.ts',
      setupFilesAfterEnv: ['<rootDir>/server/testing/postgres-each.ts'],
      testMatch: ['<rootDir>/server/**/*.test.ts'],
      // These are about SQLite's own files, or use no database.
      testPathIgnorePatterns: [
        '/sqlite/',
        'full-disk',
        'reading.test',
        'parse-table.test',
        'write-check.test',
        'mail.test',
        'images.test',
        'upload-turns.test',
      ],
    },
    phone('ios'),
    phone('android'),
  ],
};
