import { api, type EventView } from '@hereabouts/contract';
import { useState } from 'react';
import { submitLongForm } from '../../components/forms/problems';
import { useDiscardGuard } from '../../components/forms/use-discard-guard';
import { storeEvent } from '../../core/cache/events';
import { goBack } from '../../core/routing/navigate';
import { call } from '../../core/server/http';
import { showDone } from '../../core/toast';
import { changesBetween, type EventValues, toValues } from './event-values';
import { type EventForm, useEventForm } from './use-event-form';

export function useEditEvent(event: EventView): EventForm & { save: () => void } {
  const [opened] = useState(() => toValues(event));
  const [lastSent, setLastSent] = useState(opened);
  const { form, coverUpload } = useEventForm(opened, opened.startAt);
  const leaveSaved = useDiscardGuard(form.formState.isDirty, 'Discard your changes?');

  async function send(values: EventValues): Promise<void> {
    // The last try may have landed unanswered, so a field that was changed back is sent too.
    const body = { ...changesBetween(opened, values), ...changesBetween(lastSent, values) };
    setLastSent(values);
    await storeEvent(await call(api.updateEvent, { params: { id: event.id }, body }));
    showDone('Event updated');
    leaveSaved(goBack);
  }

  return { form, coverUpload, save: () => void submitLongForm(form, send) };
}
