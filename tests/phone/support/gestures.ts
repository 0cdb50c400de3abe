import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Waits for an enabled control and presses it. Of several, it takes the topmost, as in a sheet. */
export async function tap(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(controls.at(-1), { nativeEvent: {} });
}

export async function fill(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function waitUntilGone(text) {
  return waitFor(() => expect(screen.queryAllByText(text).length).toBe(0));
}

let tabSelections = 0;

export async function openTab(name) {
  if (Platform.OS === 'android') return tap(new RegExp(`^${name}`), 'tab');

  // The system draws the iOS tab bar, so there is nothing to press: this is the event that it sends.
  const tab = await waitFor(() =>
    screen.root.find(
      (node) => typeof node.type === 'string' && node.props.screenKey?.startsWith(`${name}-`),
    ),
  );
  fireEvent(tab, 'tabSelected', {
    nativeEvent: {
      selectedScreenKey: tab.props.screenKey,
      provenance: ++tabSelections,
      actionOrigin: 'user',
    },
  });
}

/** From any tab to Welcome. */
export async function signOut() {
  await openTab('Profile');
  await tap('Settings');
  await tap(/^Sign out/);
  await screen.findByText('Sign out?');
  await tap('Sign out');
  await screen.findByText('Continue with email');
}
