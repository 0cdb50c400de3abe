/** Holds photos that wait to be sent. The picker's own copy is in a cache that the phone may clear. */
export interface KeptPhotos {
  /** Returns the name to store. A URI would not do: iOS moves the app's folder on an update. */
  keep: (uri: string) => string;
  uriOf: (name: string) => string;
  /** Deletes every other kept photo. */
  keepOnly: (names: string[]) => void;
}
