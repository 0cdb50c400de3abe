/** A JPEG on the phone, already within the contract's `PHOTO_LIMITS`. */
export interface LocalPhoto {
  uri: string;
  width: number;
  height: number;
}

export type PhotoSource = 'camera' | 'library';

export interface Photos {
  pick: (source: PhotoSource) => Promise<LocalPhoto | 'cancelled' | 'denied'>;
  /** Android may end the app while its picker is open. This returns what was picked then, once. */
  recoverPicked: () => Promise<LocalPhoto | null>;
  /** The multipart body for `POST /media`. */
  toFormData: (uri: string) => Promise<FormData>;
}
