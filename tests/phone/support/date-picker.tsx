import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

function withPicked({ mode, value }, picked) {
  const [date, time] = value.split('T');
  return mode === 'date' ? `${picked}T${time}` : `${date}T${picked}`;
}

function createDialog() {
  let answer;
  return {
    kind: 'dialog',
    ask: (request) =>
      new Promise((resolve) => (answer = (picked) => resolve(withPicked(request, picked)))),
    pick: (picked) => act(async () => answer(picked)),
  };
}

function createInline() {
  return {
    kind: 'inline',
    Picker: (props) => <View testID="date-picker" {...props} />,
    async pick(picked) {
      const picker = await screen.findByTestId('date-picker');
      fireEvent(picker, 'change', withPicked(picker.props, picked));
    },
  };
}

/** Opens as the platform's does. `pick` answers it with a date (`2027-03-20`) or time (`18:00`). */
export function createTestDatePicker() {
  return Platform.OS === 'android' ? createDialog() : createInline();
}
