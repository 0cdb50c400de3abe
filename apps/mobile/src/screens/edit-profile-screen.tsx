import type { ReactNode } from 'react';
import { Button } from '../components/button';
import { useIsUploadingPhoto } from '../components/forms/use-photo-upload';
import { Header } from '../components/layout/header';
import { Screen } from '../components/layout/screen';
import { Scroll } from '../components/layout/scroll';
import { useIsOnline } from '../core/server/online';
import { ProfileFields } from '../features/profile/profile-fields';
import { useProfileForm } from '../features/profile/use-profile-form';

export function EditProfileScreen(): ReactNode {
  const { form, save } = useProfileForm();
  const isOnline = useIsOnline();
  const isUploading = useIsUploadingPhoto();
  const isBusy = form.formState.isSubmitting || isUploading;

  return (
    <Screen
      header={<Header title="Edit profile" />}
      footer={<Button label="Save" busy={isBusy} disabled={!isOnline} onPress={() => save()} />}
    >
      <Scroll>
        <ProfileFields control={form.control} />
      </Scroll>
    </Screen>
  );
}
