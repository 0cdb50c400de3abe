import { type Gender, genderSchema } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SectionTitle } from '../card';
import { Chip, ChipCloud } from '../chip';

const GENDER_NAMES: Record<Gender, string> = {
  woman: 'Woman',
  man: 'Man',
  nonbinary: 'Non-binary',
  other: 'Other',
};

interface Props {
  value: Gender | null;
  onChange: (value: Gender | null) => void;
}

export function GenderPicker({ value, onChange }: Props): ReactNode {
  return (
    <View>
      <SectionTitle>Gender (optional)</SectionTitle>
      <ChipCloud role="radiogroup">
        {genderSchema.options.map((gender) => (
          <Chip
            key={gender}
            role="radio"
            label={GENDER_NAMES[gender]}
            selected={gender === value}
            onPress={() => onChange(gender === value ? null : gender)}
          />
        ))}
      </ChipCloud>
    </View>
  );
}
