import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type Tone, typeScale, useTheme } from '../core/theme';

// Large text is honoured up to double size. Headings are large already, and grow less.
export const MAX_TEXT_SCALE = 2;
const MAX_HEADING_SCALE = 1.4;

type TextVariant = keyof typeof typeScale;

interface Props extends TextProps {
  variant?: TextVariant;
  tone?: Tone;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  tone = 'text',
  centered,
  style,
  ...rest
}: Props): ReactNode {
  const { colors } = useTheme();
  const type = typeScale[variant];
  const isHeading = type.fontSize >= typeScale.heading.fontSize;

  return (
    <NativeText
      role={isHeading ? 'heading' : undefined}
      maxFontSizeMultiplier={isHeading ? MAX_HEADING_SCALE : MAX_TEXT_SCALE}
      style={[type, { color: colors[tone] }, centered && { textAlign: 'center' }, style]}
      {...rest}
    />
  );
}
