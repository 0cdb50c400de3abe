import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { SectionTitle } from '../../components/card';
import { CategoryGrid } from '../../components/forms/category-grid';
import { FieldProblem } from '../../components/forms/text-field';
import type { EventValues } from './event-values';

export function CategoryField(): ReactNode {
  const { control } = useFormContext<EventValues>();
  const { field, fieldState } = useController({ control, name: 'category' });

  return (
    <View style={{ gap: 6 }}>
      <SectionTitle>Category</SectionTitle>
      <FieldProblem problem={fieldState.error?.message} />
      <CategoryGrid
        role="radio"
        isChosen={(category) => category === field.value}
        onPress={field.onChange}
      />
    </View>
  );
}
