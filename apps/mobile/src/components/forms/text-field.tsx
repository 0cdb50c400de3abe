import { countCharacters } from '@hereabouts/contract';
import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { AccessibilityInfo, TextInput, type TextInputProps, View } from 'react-native';
import { fonts, radius, size, space, themedStyles, typeScale, useTheme } from '../../core/theme';
import { MAX_TEXT_SCALE, Text } from '../text';

const COUNT_FROM_SHARE = 0.8;

/** What is wrong with the field above it. */
export function FieldProblem({ problem }: { problem: string | undefined }): ReactNode {
  useEffect(() => {
    if (problem) AccessibilityInfo.announceForAccessibility(problem);
  }, [problem]);

  if (!problem) return null;
  return (
    <Text variant="small" tone="danger">
      {problem}
    </Text>
  );
}

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  label: string;
  hint?: string;
  problem?: string;
  /** Counted as the server counts. Text past it is flagged, never cut off. */
  limit?: number;
}

export function TextField(props: Props): ReactNode {
  const { label, hint, problem, limit, style, onFocus, onBlur, ...input } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const count = countCharacters(input.value ?? '');

  return (
    <View style={styles.field}>
      <View style={styles.labelLine}>
        <Text aria-hidden variant="label" tone="muted">
          {label}
        </Text>
        {limit !== undefined && count >= limit * COUNT_FROM_SHARE && (
          <Text variant="small" tone={count > limit ? 'danger' : 'muted'}>
            {count} / {limit}
          </Text>
        )}
      </View>
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
        placeholderTextColor={colors.muted}
        selectionColor={colors.accent}
        style={[
          styles.input,
          input.multiline && styles.multiline,
          isFocused && styles.focused,
          !!problem && styles.wrong,
          style,
        ]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      <FieldProblem problem={problem} />
      {hint && !problem && (
        <Text variant="small" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}

type FormFieldProps<Values extends FieldValues> = Props &
  Pick<UseControllerProps<Values>, 'control' | 'name'>;

/** A `TextField` whose text and problem belong to a form. */
export function FormField<Values extends FieldValues>(props: FormFieldProps<Values>): ReactNode {
  const { control, name, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;

  return (
    <TextField
      ref={ref}
      value={value}
      problem={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...rest}
    />
  );
}

const useStyles = themedStyles(({ colors }) => ({
  field: { gap: 6, marginTop: space.xs },
  labelLine: { flexDirection: 'row', justifyContent: 'space-between' },
  input: {
    minHeight: size.control,
    paddingHorizontal: 14,
    paddingVertical: space.md,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    // No line height: iOS would push a single line off centre.
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.danger },
}));
