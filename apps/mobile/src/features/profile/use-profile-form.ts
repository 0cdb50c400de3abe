import { api, citySchema, type Me, profileFieldsSchema } from '@hereabouts/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';
import { submitLongForm } from '../../components/forms/problems';
import { useDiscardGuard } from '../../components/forms/use-discard-guard';
import { confirm } from '../../components/overlays/prompts';
import { refresh } from '../../core/cache/queries';
import { goBack } from '../../core/routing/navigate';
import { call } from '../../core/server/http';
import { setMe } from '../../core/session/session';
import { useMe } from '../../core/session/session-state';
import { showDone } from '../../core/toast';

const profileFormSchema = profileFieldsSchema.omit({ cityId: true }).extend({ city: citySchema });
export type ProfileValues = z.infer<typeof profileFormSchema>;

/** The badge says that the main photo shows the member, so it does not outlast that photo. */
async function confirmMainPhoto(me: Me, { photoUrls }: ProfileValues): Promise<boolean> {
  const hasBadgeAtStake = me.verification === 'verified' || me.verification === 'pending';
  if (!hasBadgeAtStake || photoUrls[0] === me.photoUrls[0]) return true;
  return confirm({
    title: 'Change your main photo?',
    body: 'Verification is tied to your main photo, so you’ll need to take a new selfie to have the badge.',
    confirmLabel: 'Change photo',
  });
}

async function saveProfile({ city, ...fields }: ProfileValues): Promise<void> {
  await setMe(await call(api.updateMe, { body: { ...fields, cityId: city.id } }));
  void refresh(api.getMember);
  showDone('Profile saved');
}

interface ProfileForm {
  form: UseFormReturn<ProfileValues>;
  save: () => Promise<void>;
}

export function useProfileForm(): ProfileForm {
  const me = useMe();
  const { displayName, bio, gender, interests, photoUrls, city } = me;
  const form = useForm<ProfileValues>({
    resolver: zodResolver(profileFormSchema),
    mode: 'onTouched',
    defaultValues: { displayName, bio, gender, interests, photoUrls, city },
  });
  const leaveSaved = useDiscardGuard(form.formState.isDirty, 'Discard your changes?');

  async function send(values: ProfileValues): Promise<void> {
    if (!(await confirmMainPhoto(me, values))) return;
    await saveProfile(values);
    leaveSaved(goBack);
  }

  return { form, save: () => submitLongForm(form, send) };
}
