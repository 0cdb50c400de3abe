import type { KeptPhotos } from '../kept-photos';

export const keptPhotos: KeptPhotos = {};
