import { mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import FormData from 'form-data';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { setUpWorld } from '../world';

vi.mock('node:fs/promises', { spy: true });

const world = setUpWorld();
let member, mediaDir;

beforeEach(async () => {
  member = await world.member();
  mediaDir = world.server.ctx.settings.MEDIA_DIR;
});
afterEach(async () => {
  await rm(mediaDir, { recursive: true, force: true });
  await mkdir(mediaDir);
});

async function storedFiles() {
  const names = await readdir(mediaDir, { recursive: true });
  return names.filter((name) => name.endsWith('.jpg'));
}

async function halfAnUpload() {
  const form = new FormData();
  form.append('file', await world.jpeg(), 'photo.jpg');
  const whole = form.getBuffer();
  return { bytes: whole.subarray(0, whole.length / 2), headers: form.getHeaders() };
}

test('an upload that ends early is refused in words, and leaves no file', async () => {
  const { bytes, headers } = await halfAnUpload();

  const { data } = await member.http.post('/media?purpose=chat', bytes, { headers });

  expect(data.message).toBe('The photo didn’t arrive whole. Try again.');
  expect(await storedFiles()).toEqual([]);
});

test('an upload whose connection drops leaves no file', async () => {
  const { bytes, headers } = await halfAnUpload();
  const upload = request(`${world.url}/media?purpose=chat`, {
    method: 'POST',
    headers: { ...headers, authorization: `Bearer ${member.token}` },
  });
  const spend = vi.spyOn(world.server.ctx.rateLimits, 'spend');
  upload.on('error', () => {}).write(bytes);
  await expect.poll(() => spend.mock.calls.flat()).toContain('POST/media');

  upload.destroy();
  // This waits until the server has finished with every request.
  await world.reset();

  expect(await storedFiles()).toEqual([]);
});

test('an upload says so when the media folder cannot be written', async () => {
  await rm(mediaDir, { recursive: true });
  await writeFile(mediaDir, 'A file where the folder should be');
  vi.spyOn(world.server.ctx.log, 'error').mockReturnValueOnce();

  await expect(member.upload('chat')).rejects.toMatchObject({
    status: 503,
    code: 'photo_storage_unavailable',
  });
});

test('a disk that fills up during an upload keeps no half file', async () => {
  const disk = await vi.importActual('node:fs/promises');
  vi.mocked(writeFile).mockImplementationOnce(async (path, bytes) => {
    await disk.writeFile(path, bytes.subarray(0, 100));
    throw new Error('ENOSPC: no space left on device');
  });
  vi.spyOn(world.server.ctx.log, 'error').mockReturnValueOnce();

  await expect(member.upload('chat')).rejects.toMatchObject({ code: 'photo_storage_unavailable' });
  expect(await storedFiles()).toEqual([]);
});

test('a photo whose file is missing is not found', async () => {
  const url = await member.upload('chat');

  await rm(mediaDir, { recursive: true });

  expect(await member.http.get(url)).toMatchObject({ status: 404 });
});
