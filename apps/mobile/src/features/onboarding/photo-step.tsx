import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/avatar';
import { Banner } from '../../components/banner';
import { Button } from '../../components/button';
import { Text } from '../../components/text';
import { usePhotoUpload } from '../../components/use-photo-upload';
import { space } from '../../core/theme';
import type { OnboardingValues } from './use-onboarding';

export function PhotoStep(): ReactNode {
  const { control, getValues } = useFormContext<OnboardingValues>();
  const { field } = useController({ control, name: 'photoUrls' });
  const upload = usePhotoUpload('profile', (url) => field.onChange([url]));
  const [photoUrl = null] = field.value;

  return (
    <>
      <Text variant="title">Show your face</Text>
      <Text tone="muted">
        A clear photo helps hosts say yes, and helps people find you when you meet. You can also add
        one later.
      </Text>
      <View style={styles.portrait}>
        <Avatar member={{ displayName: getValues('displayName').trim(), photoUrl }} size={152} />
        <Button
          compact
          kind="secondary"
          icon="camera"
          label={photoUrl ? 'Change photo' : 'Add a photo'}
          busy={upload.isUploading}
          onPress={upload.pick}
        />
      </View>
      {upload.problem && (
        <Banner
          icon="alert-circle"
          tone="danger"
          message={upload.problem}
          action={{ label: 'Retry', onPress: upload.retry }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  portrait: { alignItems: 'center', gap: space.lg, paddingVertical: space.lg },
});
