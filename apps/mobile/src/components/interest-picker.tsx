import { CATEGORIES, type Category } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { toggled } from '../core/toggled';
import { CategoryChip } from './category';
import { ChipCloud } from './chip';

interface Props {
  value: Category[];
  onChange: (value: Category[]) => void;
}

export function InterestPicker({ value, onChange }: Props): ReactNode {
  return (
    <ChipCloud>
      {CATEGORIES.map((category) => (
        <CategoryChip
          key={category}
          category={category}
          selected={value.includes(category)}
          onPress={() => onChange(toggled(value, category))}
        />
      ))}
    </ChipCloud>
  );
}
