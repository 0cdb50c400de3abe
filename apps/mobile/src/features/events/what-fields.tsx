import { CATEGORIES, EVENT_LIMITS } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { View } from 'react-native';
import { SectionTitle } from '../../components/card';
import { CategoryChip } from '../../components/category';
import { ChipCloud } from '../../components/chip';
import { FieldProblem, FormField } from '../../components/text-field';
import { CoverField } from './cover-field';
import type { EventValues } from './event-values';
import type { CoverUpload } from './use-event-form';

function CategoryField(): ReactNode {
  const { control } = useFormContext<EventValues>();
  const { field, fieldState } = useController({ control, name: 'category' });

  return (
    <View>
      <SectionTitle>Category</SectionTitle>
      <ChipCloud role="radiogroup">
        {CATEGORIES.map((category) => (
          <CategoryChip
            key={category}
            role="radio"
            category={category}
            selected={field.value === category}
            onPress={() => field.onChange(category)}
          />
        ))}
      </ChipCloud>
      <FieldProblem problem={fieldState.error?.message} />
    </View>
  );
}

export function WhatFields({ coverUpload }: { coverUpload: CoverUpload }): ReactNode {
  const { control } = useFormContext<EventValues>();
  return (
    <>
      <FormField
        control={control}
        name="title"
        label="Title"
        placeholder="A few words that say it all"
        limit={EVENT_LIMITS.title.max}
        enterKeyHint="done"
      />
      <CategoryField />
      <FormField
        control={control}
        name="description"
        label="Description"
        placeholder="Optional: what to expect, what to bring, how to find you"
        limit={EVENT_LIMITS.description.max}
        multiline
      />
      <CoverField upload={coverUpload} />
    </>
  );
}
