import { EVENT_LIMITS, isBlank, type Place, type Point } from '@hereabouts/contract';
import { type ReactNode, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { FormField } from '../../components/forms/text-field';
import type { EventValues } from './event-values';
import { NameSuggestion } from './name-suggestion';
import { PinPicker } from './pin-picker';
import { useSpot } from './spot';

export function WhereFields({ startsLocked }: { startsLocked?: boolean }): ReactNode {
  const { control, setValue } = useFormContext<EventValues>();
  const { field: location, fieldState: pin } = useController({ control, name: 'location' });
  const [category, placeName] = useWatch({ control, name: ['category', 'placeName'] });
  const spot = useSpot(location.value);
  const nameUnderPin = pin.isDirty || isBlank(placeName) ? spot?.name : null;
  const [lastSuggestion, setLastSuggestion] = useState('');

  function takeSuggestion(name: string): void {
    setLastSuggestion(name);
    setValue('placeName', name, { shouldDirty: true, shouldValidate: true });
  }

  function movePin(point: Point, place?: Place): void {
    location.onChange(point);
    const isTypedByHost = !isBlank(placeName) && placeName !== lastSuggestion;
    if (place && !isTypedByHost) takeSuggestion(place.name);
  }

  return (
    <>
      <PinPicker
        category={category}
        value={location.value}
        startsLocked={startsLocked}
        onChange={movePin}
      >
        {!!nameUnderPin && nameUnderPin !== placeName && (
          <NameSuggestion name={nameUnderPin} onTake={takeSuggestion} />
        )}
      </PinPicker>
      <FormField
        control={control}
        name="placeName"
        label="Place name or address"
        placeholder="How guests will find it"
        limit={EVENT_LIMITS.placeName.max}
        autoCapitalize="words"
        enterKeyHint="done"
      />
    </>
  );
}
