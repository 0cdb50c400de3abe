import { readdir } from 'node:fs/promises';
import { forgetUnattachedPhotos } from '@hereabouts/server/src/features/media/photos';
import sharp from 'sharp';
import { beforeEach, expect, test } from 'vitest';
import { DAY } from '../../support/time';
import { setUpWorld } from '../world';

const world = setUpWorld();
let member, stranger;

beforeEach(async () => {
  [member, stranger] = await world.members(2);
});

async function metadataAt(url) {
  const { data } = await member.http.get(url, { responseType: 'arraybuffer' });
  return sharp(data).metadata();
}

async function filesOf(url) {
  await world.finishJobs();
  const files = await readdir(world.server.ctx.settings.MEDIA_DIR, { recursive: true });
  return files.filter((file) => file.includes(url.split('/').at(-1)));
}

test('a large photo is scaled to 1600 pixels on its longest side', async () => {
  const url = await member.upload('profile', await world.jpeg({ width: 2000, height: 4000 }));

  expect(await metadataAt(url)).toMatchObject({ format: 'jpeg', width: 800, height: 1600 });
});

test('a thumbnail is served on request', async () => {
  const url = await member.upload('profile');

  expect(await metadataAt(`${url}?size=thumbnail`)).toMatchObject({ width: 400, height: 300 });
});

test('a photo loses the place where it was taken', async () => {
  const tagged = await sharp(await world.jpeg())
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 53/1 0/1' } })
    .toBuffer();

  const url = await member.upload('profile', tagged);

  expect(await metadataAt(url)).not.toHaveProperty('exif');
});

test('a photo taken sideways is turned upright', async () => {
  const sideways = await sharp(await world.jpeg())
    .withMetadata({ orientation: 6 })
    .toBuffer();

  const url = await member.upload('profile', sideways);

  expect(await metadataAt(url)).toMatchObject({ width: 600, height: 800 });
});

test('a file over 2 MB is refused', async () => {
  const upload = member.upload('profile', Buffer.alloc(2 * 1024 * 1024 + 1));

  await expect(upload).rejects.toMatchObject({ status: 413, code: 'photo_too_large' });
});

test('a small file with too many pixels is refused', async () => {
  const upload = member.upload('profile', await world.jpeg({ width: 6000, height: 6000 }));

  await expect(upload).rejects.toMatchObject({ code: 'photo_too_large' });
});

test('a file that is not a picture is refused', async () => {
  const upload = member.upload('profile', Buffer.from('Dear diary'));

  await expect(upload).rejects.toMatchObject({ status: 400, code: 'photo_unreadable' });
});

test('a picture that is not a JPEG is refused', async () => {
  const png = await sharp(await world.jpeg())
    .png()
    .toBuffer();

  await expect(member.upload('profile', png)).rejects.toMatchObject({ code: 'photo_unreadable' });
});

test('no one else sees a photo before it is attached', async () => {
  const url = await member.upload('profile');

  expect(await stranger.canLoad(url)).toBe(false);
});

test('other members see a profile photo', async () => {
  const url = await member.upload('profile');

  await member.updateMe({ photoUrls: [url] });

  expect(await stranger.canLoad(url)).toBe(true);
});

test('someone who is not signed in sees no photo', async () => {
  const url = await member.upload('profile');
  await member.updateMe({ photoUrls: [url] });

  expect(await world.guest.http.get(url)).toMatchObject({ status: 401 });
});

test('only its uploader can attach a photo', async () => {
  const url = await member.upload('profile');

  await expect(stranger.updateMe({ photoUrls: [url] })).rejects.toMatchObject({
    code: 'photo_not_attachable',
  });
});

test('a selfie cannot become a profile photo', async () => {
  const url = await member.upload('selfie');

  await expect(member.updateMe({ photoUrls: [url] })).rejects.toMatchObject({
    code: 'photo_not_attachable',
  });
});

test('a photo taken off a profile leaves the disk', async () => {
  const url = await member.upload('profile');
  await member.updateMe({ photoUrls: [url] });

  await member.updateMe({ photoUrls: [] });

  expect(await filesOf(url)).toEqual([]);
});

test('an upload that was never attached is cleaned up after a day', async () => {
  const url = await member.upload('cover');
  await world.advanceClock(DAY + 1000);

  await forgetUnattachedPhotos.run(world.server.ctx);

  expect(await filesOf(url)).toEqual([]);
});

test('the clean-up keeps attached photos', async () => {
  const url = await member.upload('profile');
  await member.updateMe({ photoUrls: [url] });
  await world.advanceClock(2 * DAY);

  await forgetUnattachedPhotos.run(world.server.ctx);

  expect(await filesOf(url)).toHaveLength(2);
});
