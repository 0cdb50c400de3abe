import type { ComponentType } from 'react';

/** A date and time as a clock on the wall shows it, in no zone: `2027-03-20T18:00`. */
export type WallClock = string;

export interface DateRequest {
  /** The half of `value` that the member chooses. */
  mode: 'date' | 'time';
  value: WallClock;
  range?: { earliest: WallClock; latest: WallClock };
}

export interface InlinePickerProps extends DateRequest {
  onChange: (value: WallClock) => void;
}

/** Android asks in a dialog, which resolves with null when dismissed. iOS unfolds in the form. */
export type DatePicker =
  | { kind: 'dialog'; ask: (request: DateRequest) => Promise<WallClock | null> }
  | { kind: 'inline'; Picker: ComponentType<InlinePickerProps> };
