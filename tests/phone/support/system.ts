export function createTestSystem() {
  let linkListener;
  return {
    openUrl: jest.fn(async () => undefined),
    openSettings: jest.fn(async () => undefined),
    share: jest.fn(async () => undefined),
    setAppearance: jest.fn(),
    onLink(listener) {
      linkListener = listener;
      return () => undefined;
    },
    openLink: (path) => linkListener(path),
  };
}
