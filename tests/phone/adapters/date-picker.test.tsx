import { datePicker } from '@hereabouts/mobile/src/device/native/date-picker';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

// New York, where this phone is, skips that hour.
const SKIPPED_AT_HOME = '2027-03-14T02:30';

/** Opens the picker, and returns what the library was given and what the app gets back. */
function open(request) {
  if (Platform.OS === 'android') {
    const answer = datePicker.ask(request);
    return { answer, given: DateTimePickerAndroid.open.mock.lastCall[0] };
  }
  const answer = new Promise((resolve) =>
    render(<datePicker.Picker {...request} onChange={resolve} />),
  );
  return { answer, given: DateTimePicker.mock.lastCall[0] };
}

test('the picker shows the wall-clock time, whatever the phone’s zone', () => {
  const { given } = open({ mode: 'time', value: SKIPPED_AT_HOME });

  expect(given).toMatchObject({
    mode: 'time',
    timeZoneName: 'GMT',
    value: new Date('2027-03-14T02:30Z'),
  });
});

test('the picker is held to the range', () => {
  const range = { earliest: '2027-03-01T09:00', latest: '2027-05-30T09:00' };

  const { given } = open({ mode: 'date', value: SKIPPED_AT_HOME, range });

  expect(given).toMatchObject({
    minimumDate: new Date('2027-03-01T09:00Z'),
    maximumDate: new Date('2027-05-30T09:00Z'),
  });
});

test('what is picked comes back as a wall-clock time', async () => {
  const { given, answer } = open({ mode: 'time', value: '2027-03-14T18:00' });

  given.onValueChange({}, new Date('2027-03-14T02:30Z'));

  expect(await answer).toBe(SKIPPED_AT_HOME);
});
