export type AppearanceChoice = 'system' | 'light' | 'dark';

/** The operating system's own screens and settings. */
export interface System {
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the phone's Settings. */
  openSettings: () => Promise<void>;
  share: (message: string) => Promise<void>;
  /** Makes the keyboard, pickers and system bars follow the app's theme. */
  setAppearance: (choice: AppearanceChoice) => void;
  /** Reports the path of the link that started the app, and of each later one. */
  onLink: (listener: (path: string) => void) => () => void;
}
