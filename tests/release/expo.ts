import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { afterAll } from 'vitest';

export const RELEASE_SETTINGS = {
  SERVER_URL: 'https://api.hereabouts.test',
  GOOGLE_MAPS_ANDROID_KEY: 'android-map-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-map-key',
};

/** Runs Expo's command line in `project` with only these settings, and returns what it printed. */
export async function expo(project, args, settings) {
  const { PATH, HOME } = process.env;
  const env = {
    PATH,
    HOME,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
  const { stdout } = await promisify(execFile)(resolve('node_modules/.bin/expo'), args, {
    cwd: project,
    env,
  });
  return stdout;
}

/** An empty folder for the calling test file. It is inside the workspace, so that packages resolve. */
export async function createScratchFolder() {
  await mkdir('.data', { recursive: true });
  const folder = resolve(await mkdtemp('.data/release-'));
  afterAll(() => rm(folder, { recursive: true }));
  return folder;
}
