import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../../components/icon';
import { Text } from '../../../components/text';
import type { Tone } from '../../../core/theme';
import type { BubbleContent } from './content';

/** When a message was sent. Until then it is a clock, or a warning. */
export function Stamp({ content, tone }: { content: BubbleContent; tone: Tone }): ReactNode {
  if (content.status === 'failed') return <Icon name="alert-circle" size={14} tone={tone} />;
  if (content.status === 'waiting') {
    return (
      <View testID="clock">
        <Icon name="time-outline" size={14} tone={tone} />
      </View>
    );
  }
  return (
    <Text variant="tiny" tone={tone}>
      {content.clock}
    </Text>
  );
}
