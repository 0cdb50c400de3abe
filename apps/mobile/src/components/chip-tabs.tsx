import type { ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '../core/theme';
import { dotted } from '../core/words';
import { Chip, ChipStrip } from './chip';

interface Props<Name> {
  /** `waiting` is how many things in that list need an answer. */
  tabs: readonly { name: Name; label: string; waiting?: number }[];
  shown: Name;
  onShow: (name: Name) => void;
}

/** Chooses which of a screen's lists is shown. */
export function ChipTabs<Name extends string>({ tabs, shown, onShow }: Props<Name>): ReactNode {
  return (
    <View role="radiogroup" style={{ marginTop: space.sm }}>
      <ChipStrip>
        {tabs.map(({ name, label, waiting = 0 }) => (
          <Chip
            key={name}
            role="radio"
            label={dotted(label, waiting > 0 && String(waiting))}
            selected={name === shown}
            onPress={() => onShow(name)}
          />
        ))}
      </ChipStrip>
    </View>
  );
}
