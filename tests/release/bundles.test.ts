import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { createScratchFolder, expo, RELEASE_SETTINGS } from './expo';

const MAX_BUNDLE_BYTES = 6_000_000;
// Hermes ships no compiler for Linux on Arm, so there the bundles stay JavaScript.
const BYTECODE_FLAGS =
  process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const scratch = await createScratchFolder();

async function readJson(path) {
  return JSON.parse(await readFile(path, 'utf8'));
}

async function buildBundle(project, platform, settings) {
  const output = join(scratch, project, platform);
  const flags = ['--platform', platform, '--output-dir', output, ...BYTECODE_FLAGS];
  await expo(project, ['export', '--source-maps', ...flags], settings);

  const { fileMetadata } = await readJson(join(output, 'metadata.json'));
  const file = join(output, fileMetadata[platform].bundle);
  return { bytes: (await stat(file)).size, modules: (await readJson(`${file}.map`)).sources };
}

describe.each(['ios', 'android'])('the release bundle for %s', (platform) => {
  let bundle;
  beforeAll(async () => {
    bundle = await buildBundle('apps/mobile', platform, RELEASE_SETTINGS);
  });

  test('is under 6 MB', () => {
    expect(bundle.bytes).toBeLessThan(MAX_BUNDLE_BYTES);
  });

  test('holds none of our code but the app and the contract', () => {
    const ours = bundle.modules.filter(
      (path) => path.startsWith('/') && !path.includes('/node_modules/'),
    );
    const workspaces = new Set(ours.map((path) => path.split('/', 3).join('/')));

    expect(workspaces).toEqual(new Set(['/apps/mobile', '/packages/contract']));
  });
});

test.each(['ios', 'android'])(
  'the Expo Go entry bundles for %s with no key, and without Google’s sign-in, which Expo Go lacks',
  async (platform) => {
    const { modules } = await buildBundle('dev/phone', platform, {});

    expect(modules).toContain('/dev/phone/index.tsx');
    expect(modules.filter((path) => path.includes('google-signin'))).toEqual([]);
  },
);
