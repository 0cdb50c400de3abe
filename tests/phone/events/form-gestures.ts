import { fireEvent, screen } from '@testing-library/react-native';
import { DAY } from '../../support/time';
import { tap } from '../support';

export function dateIn(days) {
  return new Date(Date.now() + days * DAY).toISOString().slice(0, 10);
}

/** Opens the picker of a date or time row, and answers it. */
export async function choose(phone, row, picked) {
  await tap(new RegExp(`^${row}`));
  await phone.outside.datePicker.pick(picked);
}

export async function turnOn(name) {
  fireEvent(await screen.findByLabelText(name), 'valueChange', true);
}
