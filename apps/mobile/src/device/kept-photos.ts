export type KeptPhotos = object;
