import type { Category } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Tone } from '../../core/theme';
import { Card } from '../card';
import { CategoryMark } from '../category';
import { Chevron, rowStyles } from '../row';
import { Text } from '../text';

interface Props {
  category: Category;
  title: string;
  caption: string;
  /** A coloured third line, such as "Going". */
  state?: { label: string; tone: Tone } | null;
  onPress: () => void;
}

/** An event as a card in a list. */
export function EventRow({ category, title, caption, state, onPress }: Props): ReactNode {
  return (
    <Card tight onPress={onPress} style={rowStyles.row}>
      <CategoryMark category={category} size={52} />
      <View style={rowStyles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={1}>
          {caption}
        </Text>
        {state && (
          <Text variant="label" tone={state.tone}>
            {state.label}
          </Text>
        )}
      </View>
      <Chevron />
    </Card>
  );
}
