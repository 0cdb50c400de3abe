import { appPaths } from '@hereabouts/contract';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, ScrollView } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { fill, openTab, setUpPhone, tap, waitUntilGone } from '../support';

const { world, phone } = setUpPhone();

describe('a sheet', () => {
  beforeEach(async () => {
    await phone.launchAs(await world.member());
    await tap('Any time');
    await screen.findByText('When?');
  });

  function raiseKeyboard(height) {
    const [, listener] = KeyboardEvents.addListener.mock.calls.findLast(
      ([name]) => name === 'keyboardWillShow',
    );
    act(() => listener({ height }));
  }

  test('hides the screen behind it from screen readers until it closes', async () => {
    expect(screen.queryByRole('button', { name: 'New event' })).toBeNull();

    await tap(/^Any time/, 'radio');

    expect(await screen.findByRole('button', { name: 'New event' })).toBeOnTheScreen();
  });

  test('keeps its content a gutter above the keyboard', () => {
    raiseKeyboard(300);

    expect(screen.getByTestId('sheet-content')).toHaveStyle({ paddingBottom: 316 });
  });

  test('makes way for the screen that a link or a notification opens', async () => {
    phone.openLink(appPaths.friends);

    await waitUntilGone('When?');
    expect(await screen.findByRole('heading', { name: 'Friends' })).toBeOnTheScreen();
  });
});

test.each([
  ['Plans', 'Chess'],
  ['Profile', 'Friends'],
])('a tap on the open %s tab scrolls to its top', async (tab, row) => {
  const host = await world.member();
  await host.createEvent({ title: 'Chess' });
  await phone.launchAs(host);
  await openTab(tab);
  await screen.findByText(row);
  const { scrollTo } = ScrollView.prototype;
  expect(scrollTo).not.toHaveBeenCalled();

  await openTab(tab);

  await waitFor(() => expect(scrollTo).toHaveBeenCalledWith(expect.objectContaining({ y: 0 })));
});

if (Platform.OS === 'android') {
  test('the back button leaves a screen that opened over a form, and not the form’s step', async () => {
    await phone.launchAs(await world.member());
    await tap('New event');
    await fill('Title', 'Chess in the park');
    await tap('Socializing', 'radio');
    await tap('Next');
    await screen.findByText(/^Step 2/);
    phone.openLink(appPaths.friends);
    await screen.findByRole('heading', { name: 'Friends' });

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));

    expect(await screen.findByText(/^Step 2/)).toBeOnTheScreen();
  });
}
