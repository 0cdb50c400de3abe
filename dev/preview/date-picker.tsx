import { fonts, radius, space, useTheme } from '@hereabouts/mobile/src/core/theme';
import type { DatePicker, InlinePickerProps } from '@hereabouts/mobile/src/device/date-picker';
import type { ReactNode } from 'react';

function BrowserPicker({ mode, value, range, onChange }: InlinePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  const [date, time] = value.split('T');

  return (
    <input
      type={mode}
      aria-label={`Pick a ${mode}`}
      value={mode === 'date' ? date : time}
      min={range?.earliest.slice(0, 10)}
      max={range?.latest.slice(0, 10)}
      onChange={({ target: { value: picked } }) => {
        if (picked) onChange(mode === 'date' ? `${picked}T${time}` : `${date}T${picked}`);
      }}
      style={{
        alignSelf: 'stretch',
        padding: space.md,
        border: `1px solid ${colors.outline}`,
        borderRadius: radius.control,
        background: colors.raised,
        color: colors.text,
        colorScheme: scheme,
        font: `16px ${fonts.regular}`,
      }}
    />
  );
}

export function createStandInDatePicker(): DatePicker {
  return { kind: 'inline', Picker: BrowserPicker };
}
