import { showDone } from '@hereabouts/mobile/src/core/toast';
import type { System } from '@hereabouts/mobile/src/device/system';

export const browserSystem: System = {
  openUrl: async (url) => void open(url),
  openSettings: async () => showDone('A phone opens its Settings here'),
  share: async (message) => showDone(`A phone shares: ${message}`),
  setAppearance(choice) {
    document.body.style.colorScheme = choice === 'system' ? 'light dark' : choice;
  },
  /** `?link=/my/plans` stands for the link that started the app. */
  onLink(listener) {
    const path = new URLSearchParams(location.search).get('link');
    if (path) listener(path);
    return () => undefined;
  },
};
