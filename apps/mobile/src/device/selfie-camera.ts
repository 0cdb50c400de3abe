export type SelfieCamera = object;
