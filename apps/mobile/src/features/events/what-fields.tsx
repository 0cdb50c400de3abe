import { EVENT_LIMITS } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { FormField } from '../../components/forms/text-field';
import type { PhotoUpload } from '../../components/forms/use-photo-upload';
import { CategoryField } from './category-field';
import { CoverField } from './cover-field';
import type { EventValues } from './event-values';

export function WhatFields({ coverUpload }: { coverUpload: PhotoUpload }): ReactNode {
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
        label="Description (optional)"
        placeholder="What to expect, what to bring, how to find you"
        limit={EVENT_LIMITS.description.max}
        multiline
      />
      <CoverField upload={coverUpload} />
    </>
  );
}
