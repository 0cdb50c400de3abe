import type { ReactNode } from 'react';
import { Glass } from '../../components/glass';
import { Tappable } from '../../components/tappable';
import { Text } from '../../components/text';
import { radius, size, space, themedStyles } from '../../core/theme';

interface Props {
  name: string;
  onTake: (name: string) => void;
}

/** Offers the name of what lies under the pin. */
export function NameSuggestion({ name, onTake }: Props): ReactNode {
  const styles = useStyles();
  return (
    <Tappable style={styles.pill} onPress={() => onTake(name)}>
      <Glass style={styles.ground}>
        <Text variant="label" tone="accent" numberOfLines={1}>
          Use “{name}”
        </Text>
      </Glass>
    </Tappable>
  );
}

const useStyles = themedStyles(({ shadow }) => ({
  pill: { borderRadius: radius.pill, boxShadow: shadow },
  ground: {
    minHeight: size.touch,
    justifyContent: 'center',
    paddingHorizontal: space.gutter,
    borderRadius: radius.pill,
  },
}));
