import type { EventView } from '@hereabouts/contract';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { FieldProblem } from '../../components/forms/text-field';
import { ChoiceCard } from '../../components/row';
import { Banner } from '../../components/states/banner';
import type { EventValues } from './event-values';
import { LimitField } from './limit-field';

/** `event` is the one being edited. */
export function WhoFields({ event }: { event?: EventView }): ReactNode {
  const { control } = useFormContext<EventValues>();
  const { field: visibility, fieldState } = useController({ control, name: 'visibility' });
  const goingCount = event?.participantCount ?? 1;
  const turnsPrivate = event?.visibility === 'public' && visibility.value === 'private';

  return (
    <>
      <ChoiceCard
        icon="earth"
        title="Public"
        caption="Anyone can join with a tap"
        selected={visibility.value === 'public'}
        onPress={() => visibility.onChange('public')}
      />
      <ChoiceCard
        icon="lock-closed"
        title="Private"
        caption="You approve each guest. Only guests see the address."
        selected={visibility.value === 'private'}
        onPress={() => visibility.onChange('private')}
      />
      <FieldProblem problem={fieldState.error?.message} />
      {turnsPrivate && goingCount > 1 && (
        <Banner
          icon="information-circle"
          message="Your guests keep their seats. The event can’t be made public again."
        />
      )}
      <LimitField goingCount={goingCount} />
    </>
  );
}
