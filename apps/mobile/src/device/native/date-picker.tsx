import DateTimePicker, {
  type BaseProps,
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import type { ReactNode } from 'react';
import { Platform } from 'react-native';
import { useTheme } from '../../core/theme';
import { asUtc, fromUtc } from '../../core/time/wall-clock';
import type { DatePicker, DateRequest, InlinePickerProps, WallClock } from '../date-picker';

function toDates({ value, range }: DateRequest): BaseProps {
  return {
    timeZoneName: 'GMT',
    value: asUtc(value),
    minimumDate: range && asUtc(range.earliest),
    maximumDate: range && asUtc(range.latest),
  };
}

function ask(request: DateRequest): Promise<WallClock | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...toDates(request),
      mode: request.mode,
      onValueChange: (_, date) => resolve(fromUtc(date)),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function Picker({ onChange, ...request }: InlinePickerProps): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <DateTimePicker
      {...toDates(request)}
      mode={request.mode}
      display={request.mode === 'date' ? 'inline' : 'spinner'}
      minuteInterval={5}
      themeVariant={scheme}
      accentColor={colors.accent}
      onValueChange={(_, date) => onChange(fromUtc(date))}
    />
  );
}

export const datePicker: DatePicker =
  Platform.OS === 'android' ? { kind: 'dialog', ask } : { kind: 'inline', Picker };
