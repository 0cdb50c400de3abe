import { defineConfig, type TestProjectInlineConfiguration } from 'vitest/config';

function project(
  name: string,
  include: string[],
  timeoutMs: number,
): TestProjectInlineConfiguration {
  return {
    test: {
      name,
      include,
      testTimeout: timeoutMs,
      hookTimeout: timeoutMs,
      expect: { poll: { timeout: 10_000 } },
      // UTC hides date faults.
      env: { TZ: 'America/New_York' },
    },
  };
}

export default defineConfig({
  test: {
    projects: [
      project('unit', ['{apps,packages}/*/src/**/*.test.ts'], 30_000),
      project('api', ['tests/api/**/*.test.ts'], 60_000),
      project('cluster', ['tests/cluster/**/*.test.ts'], 60_000),
      project('release', ['tests/release/**/*.test.ts'], 600_000),
    ],
  },
});
