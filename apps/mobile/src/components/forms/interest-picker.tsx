import type { Category } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { toggled } from '../../core/toggled';
import { CategoryGrid } from './category-grid';

interface Props {
  value: Category[];
  roomy?: boolean;
  onChange: (value: Category[]) => void;
}

export function InterestPicker({ value, roomy, onChange }: Props): ReactNode {
  return (
    <CategoryGrid
      role="checkbox"
      roomy={roomy}
      isChosen={(category) => value.includes(category)}
      onPress={(category) => onChange(toggled(value, category))}
    />
  );
}
