const { availableParallelism } = require('node:os');
const { getAndroidPreset, getIOSPreset } = require('jest-expo/config');

// UTC hides date faults.
process.env.TZ = 'America/New_York';

const SOURCE_FILES = '\\.[jt]sx?$';
const SHIPPED_AS_ES_MODULES = '@shopify/flash-list|supercluster|kdbush';

function project({ watchPlugins, ...preset }) {
  const [transformer, options] = preset.transform[SOURCE_FILES];
  const [mostLibraries, ...otherPatterns] = preset.transformIgnorePatterns;

  return {
    ...preset,
    rootDir: process.cwd(),
    roots: ['<rootDir>/tests/phone'],
    testMatch: ['**/*.test.{ts,tsx}'],
    transform: {
      ...preset.transform,
      [SOURCE_FILES]: [transformer, { ...options, presets: ['babel-preset-expo'] }],
    },
    transformIgnorePatterns: [
      mostLibraries.replace('.pnpm', SHIPPED_AS_ES_MODULES),
      ...otherPatterns,
    ],
    // Jest's phone has no real XMLHttpRequest, so requests go out through Node.
    moduleNameMapper: { ...preset.moduleNameMapper, '^axios$': require.resolve('axios') },
    setupFilesAfterEnv: [
      '<rootDir>/tests/phone/support/native-mocks.ts',
      '<rootDir>/tests/phone/support/node-settings.ts',
    ],
  };
}

module.exports = {
  projects: [project(getIOSPreset()), project(getAndroidPreset())],
  globalSetup: '../support/server/start-host.ts',
  // More servers than this would need more than PostgreSQL's usual 100 connections.
  maxWorkers: Math.min(4, availableParallelism()),
  testTimeout: 90_000,
  workerIdleMemoryLimit: '1GB',
};
