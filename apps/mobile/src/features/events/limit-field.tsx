import { digitsOf, EVENT_LIMITS } from '@hereabouts/contract';
import { selectionAsync } from 'expo-haptics';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { Card } from '../../components/card';
import { FieldProblem } from '../../components/forms/text-field';
import { IconButton } from '../../components/icon-button';
import { SwitchRow } from '../../components/row';
import { fonts, size, themedStyles, typeScale, useTheme } from '../../core/theme';
import type { EventValues } from './event-values';

const { min, max } = EVENT_LIMITS.participants;
const FIRST_LIMIT = 6;

export function LimitField({ goingCount }: { goingCount: number }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { control } = useFormContext<EventValues>();
  const { field, fieldState } = useController({ control, name: 'maxParticipants' });
  const { value: limit, onChange, onBlur } = field;
  const lowest = Math.max(min, goingCount);

  function stepTo(wanted: number): void {
    void selectionAsync();
    onChange(Math.min(max, Math.max(lowest, wanted)));
  }

  return (
    <Card>
      <SwitchRow
        title="Limit the group"
        caption={`${lowest} to ${max}, including you`}
        value={limit !== null}
        onChange={(isLimited) => (isLimited ? stepTo(FIRST_LIMIT) : onChange(null))}
      />
      {limit !== null && (
        <View style={styles.stepper}>
          <IconButton
            kind="outlined"
            icon="remove"
            label="Fewer people"
            disabled={limit <= lowest}
            onPress={() => stepTo(limit - 1)}
          />
          <TextInput
            aria-label="Group size"
            inputMode="numeric"
            maxLength={String(max).length}
            maxFontSizeMultiplier={1.2}
            selectTextOnFocus
            selectionColor={colors.accent}
            style={styles.number}
            value={limit === 0 ? '' : String(limit)}
            onChangeText={(text) => onChange(Number(digitsOf(text)))}
            onBlur={onBlur}
          />
          <IconButton
            kind="outlined"
            icon="add"
            label="More people"
            disabled={limit >= max}
            onPress={() => stepTo(limit + 1)}
          />
        </View>
      )}
      <FieldProblem problem={fieldState.error?.message} />
    </Card>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stepper: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  number: {
    width: 84,
    minHeight: size.touch,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    fontFamily: fonts.extraBold,
    fontSize: typeScale.title.fontSize,
  },
}));
