import { digitsOf } from '@hereabouts/contract';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, type TextInput, View } from 'react-native';
import { FieldProblem, TextField } from '../../components/forms/text-field';
import { Text } from '../../components/text';
import { space, useTheme } from '../../core/theme';
import type { TypedDate } from './birth-date';

interface Props {
  value: TypedDate;
  problem: string | undefined;
  onChange: (value: TypedDate) => void;
}

/** Typed, since a picker would start on a date that is not theirs, decades from the one that is. */
export function BirthDateField({ value, problem, onChange }: Props): ReactNode {
  const { colors } = useTheme();
  const look = !!problem && { borderColor: colors.danger };
  const dayInput = useRef<TextInput>(null);
  const yearInput = useRef<TextInput>(null);

  return (
    <View style={styles.field}>
      <View style={styles.parts}>
        <View style={styles.part}>
          <TextField
            label="Birth month"
            placeholder="MM"
            inputMode="numeric"
            autoComplete="birthdate-month"
            maxLength={2}
            value={value.month}
            style={look}
            onChangeText={(month) => {
              onChange({ ...value, month: digitsOf(month) });
              if (month.length === 2) dayInput.current?.focus();
            }}
          />
        </View>
        <View style={styles.part}>
          <TextField
            ref={dayInput}
            label="Day"
            placeholder="DD"
            inputMode="numeric"
            autoComplete="birthdate-day"
            maxLength={2}
            value={value.day}
            style={look}
            onChangeText={(day) => {
              onChange({ ...value, day: digitsOf(day) });
              if (day.length === 2) yearInput.current?.focus();
            }}
          />
        </View>
        <View style={styles.part}>
          <TextField
            ref={yearInput}
            label="Year"
            placeholder="YYYY"
            inputMode="numeric"
            autoComplete="birthdate-year"
            maxLength={4}
            value={value.year}
            style={look}
            onChangeText={(year) => onChange({ ...value, year: digitsOf(year) })}
          />
        </View>
      </View>
      <FieldProblem problem={problem} />
      {!problem && (
        <Text variant="small" tone="muted">
          Others see your age, never the date. It can’t be changed later.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  parts: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  part: { flex: 1 },
});
