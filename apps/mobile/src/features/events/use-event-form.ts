import { startProblem } from '@hereabouts/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { type DefaultValues, useForm, type UseFormReturn } from 'react-hook-form';
import { type PhotoUpload, usePhotoUpload } from '../../components/forms/use-photo-upload';
import { asUtc } from '../../core/time/wall-clock';
import type { WallClock } from '../../device/date-picker';
import { type EventValues, eventValuesSchema } from './event-values';
import { clockAt, knownSpot } from './spot';

export interface EventForm {
  form: UseFormReturn<EventValues>;
  /** Held beside the form, since the host may be on a later step by the time it fails. */
  coverUpload: PhotoUpload;
}

/** Until the time zone under the pin is known, the start is left for the server to judge. */
function findStartProblem({ startAt, location }: EventValues): string | null {
  const spot = knownSpot(location);
  return spot ? startProblem(asUtc(startAt), asUtc(clockAt(spot, new Date()))) : null;
}

/** `savedStart` is the start of the event being edited, which may stay however near it is. */
export function useEventForm(
  defaultValues: DefaultValues<EventValues>,
  savedStart?: WallClock,
): EventForm {
  const schema = eventValuesSchema.superRefine((values, context) => {
    const message = values.startAt !== savedStart && findStartProblem(values);
    if (message) context.addIssue({ code: 'custom', path: ['startAt'], message });
  });
  const form = useForm<EventValues>({
    resolver: zodResolver(schema),
    mode: 'onTouched',
    defaultValues,
  });
  const coverUpload = usePhotoUpload('cover', (url) =>
    form.setValue('coverUrl', url, { shouldDirty: true, shouldValidate: true }),
  );
  return { form, coverUpload };
}
