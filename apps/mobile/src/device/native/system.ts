import { APP_SCHEME } from '@hereabouts/contract';
import { Appearance, Linking, Share } from 'react-native';
import type { System } from '../system';

const LINK_PREFIX = `${APP_SCHEME}://`;

export const system: System = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  share: async (message) => void (await Share.share({ message })),
  setAppearance: (choice) =>
    Appearance.setColorScheme(choice === 'system' ? 'unspecified' : choice),

  onLink(listener) {
    function report(url: string | null): void {
      if (url?.startsWith(LINK_PREFIX)) listener(`/${url.slice(LINK_PREFIX.length)}`);
    }
    void Linking.getInitialURL().then(report);
    const subscription = Linking.addEventListener('url', ({ url }) => report(url));
    return () => subscription.remove();
  },
};
