import type { ReactNode } from 'react';
import { Chip, ChipCloud } from '../../components/chip';
import { usePreferences } from '../../core/preferences';

const CHOICES = [
  { appearance: 'system', label: 'System', icon: 'phone-portrait' },
  { appearance: 'light', label: 'Light', icon: 'sunny' },
  { appearance: 'dark', label: 'Dark', icon: 'moon' },
] as const;

export function ThemePicker(): ReactNode {
  const chosen = usePreferences((preferences) => preferences.appearance);
  return (
    <ChipCloud role="radiogroup">
      {CHOICES.map(({ appearance, ...look }) => (
        <Chip
          key={appearance}
          role="radio"
          selected={appearance === chosen}
          onPress={() => usePreferences.setState({ appearance })}
          {...look}
        />
      ))}
    </ChipCloud>
  );
}
