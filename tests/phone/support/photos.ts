import { Buffer } from 'node:buffer';
import FormData from 'form-data';

const JPEG_PREFIX = 'data:image/jpeg;base64,';

/** A picker in which the member always picks the same JPEG. */
export function createTestPhotos(world) {
  return {
    pick: jest.fn(async () => {
      const size = { width: 800, height: 600 };
      return { uri: JPEG_PREFIX + (await world.jpeg(size)).toString('base64'), ...size };
    }),
    recoverPicked: jest.fn(async () => null),
    async toFormData(uri) {
      const form = new FormData();
      form.append('file', Buffer.from(uri.slice(JPEG_PREFIX.length), 'base64'), 'photo.jpg');
      return form;
    },
  };
}
