import type { ReactNode } from 'react';
import { Button } from '../components/button';
import { Header } from '../components/header';
import { Screen } from '../components/screen';
import { Scroll } from '../components/scroll';
import { useIsUploadingPhoto } from '../components/use-photo-upload';
import { useIsOnline } from '../core/online';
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
