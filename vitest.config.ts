import { availableParallelism } from 'node:os';
import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

const FAULTS = 'tests/api/faults/*.test.ts';

const projects: TestProjectInlineConfiguration['test'][] = [
  { name: 'unit', include: ['{apps,packages}/*/src/**/*.test.ts'] },
  { name: 'api', include: ['tests/api/**/*.test.ts'], exclude: [FAULTS] },
  // These mock modules, so each file needs its own copy of the server.
  { name: 'faults', include: [FAULTS], isolate: true },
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
    // More servers than this would need more than PostgreSQL's usual 100 connections.
    maxWorkers: Math.min(4, availableParallelism()),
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
