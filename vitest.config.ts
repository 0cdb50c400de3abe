import { availableParallelism } from 'node:os';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

const MOCKS_MODULES = ['tests/api/faults/uploads.test.ts'];

const projects: TestProjectInlineConfiguration['test'][] = [
  { name: 'unit', include: ['{apps,packages}/*/src/**/*.test.ts'] },
  { name: 'api', include: ['tests/api/**/*.test.ts'], exclude: MOCKS_MODULES },
  // A file that mocks a module needs its own copy of the server.
  { name: 'api-isolated', include: MOCKS_MODULES, isolate: true },
  { name: 'cluster', include: ['tests/cluster/**/*.test.ts'] },
  {
    name: 'release',
    include: ['tests/release/**/*.test.ts'],
    testTimeout: 1_800_000,
    hookTimeout: 1_800_000,
  },
];

export default defineConfig({
  test: {
    // A spare worker runs while another waits. Five would exceed PostgreSQL's usual 100 connections.
    maxWorkers: Math.min(4, availableParallelism() + 1),
    // Loading the server takes longer than most files' tests do.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
    // UTC hides date faults.
    env: { TZ: 'America/New_York' },
    projects: projects.map((test) => ({ extends: true, test })),
  },
});
