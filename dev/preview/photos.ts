import { PHOTO_LIMITS } from '@hereabouts/contract';
import type { LocalPhoto, Photos } from '@hereabouts/mobile/src/device/photos';

function chooseFile(): Promise<File | undefined> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

async function shrink(file: File): Promise<LocalPhoto> {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, PHOTO_LIMITS.longestSide / Math.max(picture.width, picture.height));
  const size = {
    width: Math.round(picture.width * scale),
    height: Math.round(picture.height * scale),
  };

  const canvas = Object.assign(document.createElement('canvas'), size);
  canvas.getContext('2d')?.drawImage(picture, 0, 0, size.width, size.height);
  return { uri: canvas.toDataURL('image/jpeg', 0.8), ...size };
}

/** Camera and library are both the browser's file chooser. */
export const browserPhotos: Photos = {
  async pick() {
    const file = await chooseFile();
    return file ? shrink(file) : 'cancelled';
  },
  recoverPicked: async () => null,
  async toFormData(uri) {
    const form = new FormData();
    form.append('file', await (await fetch(uri)).blob(), 'photo.jpg');
    return form;
  },
};
