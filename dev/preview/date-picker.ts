import type { DatePicker } from '@hereabouts/mobile/src/device/date-picker';

export function createStandInDatePicker(): DatePicker {
  return {};
}
