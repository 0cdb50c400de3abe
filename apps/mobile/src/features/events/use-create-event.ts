import { api, type EventView, type Point } from '@hereabouts/contract';
import { randomUUID } from 'expo-crypto';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useState } from 'react';
import type { DefaultValues } from 'react-hook-form';
import { useDiscardGuard } from '../../components/forms/use-discard-guard';
import { type FormSteps, useFormSteps } from '../../components/forms/use-form-steps';
import { storeEvent } from '../../core/cache/events';
import { usePosition } from '../../core/place/position';
import { replaceWith } from '../../core/routing/navigate';
import { call } from '../../core/server/http';
import { useMe } from '../../core/session/session-state';
import { changesBetween, type EventValues, toValues } from './event-values';
import { suggestStart } from './form-times';
import { clockAt } from './spot';
import { type EventForm, useEventForm } from './use-event-form';

const FIELDS_BY_STEP: (keyof EventValues)[][] = [
  ['title', 'category', 'description', 'coverUrl'],
  ['startAt', 'endAt'],
  ['location', 'placeName'],
  ['visibility', 'maxParticipants'],
];

function blankEventAt(location: Point): DefaultValues<EventValues> {
  return {
    title: '',
    category: undefined,
    description: '',
    coverUrl: null,
    startAt: suggestStart(clockAt(undefined, new Date())),
    endAt: null,
    location,
    placeName: '',
    visibility: 'public',
    maxParticipants: null,
  };
}

async function createOnce(values: EventValues, clientId: string): Promise<EventView> {
  const event = await call(api.createEvent, { body: { ...values, clientId } });
  // An earlier try may have landed unanswered, and the host may have changed the form since.
  const changes = changesBetween(toValues(event), values);
  if (Object.keys(changes).length === 0) return event;
  return call(api.updateEvent, { params: { id: event.id }, body: changes });
}

export function useCreateEvent(near: Point | undefined): EventForm & { steps: FormSteps } {
  const { city } = useMe();
  const [clientId] = useState(() => randomUUID());
  const [blank] = useState(() =>
    blankEventAt(near ?? usePosition.getState().point ?? city.location),
  );
  const { form, coverUpload } = useEventForm(blank);
  const leaveSaved = useDiscardGuard(form.formState.isDirty, 'Discard this event?');

  const steps = useFormSteps(form, FIELDS_BY_STEP, async (values) => {
    const event = await createOnce(values, clientId);
    await storeEvent(event);
    void notificationAsync(NotificationFeedbackType.Success);
    leaveSaved(() => replaceWith('Event', { eventId: event.id }));
  });
  return { form, coverUpload, steps };
}
