import { keptPhotos } from '@hereabouts/mobile/src/device/native/kept-photos';
import { File, Paths } from 'expo-file-system';

// jest-expo gives expo-file-system a file system in memory.

function pickedPhoto(content) {
  const file = new File(Paths.cache, `${content}.jpg`);
  file.write(content);
  return file;
}

function keptFile(name) {
  return new File(keptPhotos.uriOf(name));
}

test('tidying up before any photo was kept does no harm', () => {
  expect(() => keptPhotos.keepOnly([])).not.toThrow();
});

test('a kept photo outlives the picker’s copy', () => {
  const picked = pickedPhoto('tacos');

  const name = keptPhotos.keep(picked.uri);
  picked.delete();

  expect(keptFile(name).textSync()).toBe('tacos');
});

test('a kept photo is in the documents folder, which its name leaves out', () => {
  const name = keptPhotos.keep(pickedPhoto('river').uri);

  expect(name).not.toContain('/');
  expect(keptPhotos.uriOf(name)).toContain(Paths.document.uri);
});

test('only the photos that are still wanted stay', () => {
  const [wanted, sent] = ['menu', 'table'].map((content) =>
    keptPhotos.keep(pickedPhoto(content).uri),
  );

  keptPhotos.keepOnly([wanted]);

  expect([keptFile(wanted).exists, keptFile(sent).exists]).toEqual([true, false]);
});
