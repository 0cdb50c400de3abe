import { api, birthDateProblem, citySchema, newProfileSchema } from '@hereabouts/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import { type FormSteps, useFormSteps } from '../../components/forms/use-form-steps';
import { type PhotoUpload, usePhotoUpload } from '../../components/forms/use-photo-upload';
import { hasCode } from '../../core/server/failure';
import { call } from '../../core/server/http';
import { setMe } from '../../core/session/session';
import { toCalendarDate } from './birth-date';

const typedBirthDateSchema = z
  .object({ month: z.string(), day: z.string(), year: z.string() })
  .superRefine((typed, context) => {
    const { data: date } = newProfileSchema.shape.birthDate.safeParse(toCalendarDate(typed));
    const problem = date ? birthDateProblem(date, new Date()) : 'Enter a real month, day and year';
    if (problem) context.addIssue(problem);
  });

const onboardingSchema = newProfileSchema.extend({
  birthDate: typedBirthDateSchema,
  /** Shown in the last step. The server gets only `cityId`. */
  city: citySchema.nullable(),
});
export type OnboardingValues = z.infer<typeof onboardingSchema>;

async function saveProfile({ birthDate, city, ...fields }: OnboardingValues): Promise<void> {
  const body = { ...fields, birthDate: toCalendarDate(birthDate) };
  const me = await call(api.createProfile, { body }).catch((error: unknown) => {
    // An earlier try landed, and only its answer was lost.
    if (hasCode(error, 'profile_exists')) return call(api.getMe);
    throw error;
  });
  await setMe(me);
}

interface Onboarding {
  form: UseFormReturn<OnboardingValues>;
  steps: FormSteps;
  /** Held beside the form, since the newcomer may be on the next step by the time it fails. */
  photoUpload: PhotoUpload;
}

export function useOnboarding(): Onboarding {
  const form = useForm<OnboardingValues>({
    resolver: zodResolver(onboardingSchema),
    mode: 'onTouched',
    defaultValues: {
      displayName: '',
      birthDate: { month: '', day: '', year: '' },
      gender: null,
      interests: [],
      photoUrls: [],
      cityId: '',
      city: null,
    },
  });
  const steps = useFormSteps(
    form,
    [['displayName', 'birthDate', 'gender'], ['interests'], ['photoUrls'], ['cityId']],
    saveProfile,
  );
  const photoUpload = usePhotoUpload('profile', (url) => form.setValue('photoUrls', [url]));
  return { form, steps, photoUpload };
}
