import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { CategoryMark } from '../../components/category';
import { UploadProblem } from '../../components/forms/upload-problem';
import type { PhotoUpload } from '../../components/forms/use-photo-upload';
import { Portrait } from '../../components/members/portrait';
import { Tappable } from '../../components/tappable';
import { Text } from '../../components/text';
import { space } from '../../core/theme';
import type { OnboardingValues } from './use-onboarding';

export function PhotoStep({ upload }: { upload: PhotoUpload }): ReactNode {
  const { control, getValues } = useFormContext<OnboardingValues>();
  const [photoUrl = null] = useWatch({ control, name: 'photoUrls' });
  const displayName = getValues('displayName').trim();

  return (
    <>
      <Text variant="title">Show your face</Text>
      <Text tone="muted">A clear photo helps hosts say yes. You can also add one later.</Text>
      <UploadProblem upload={upload} />
      <View style={styles.portrait}>
        <Tappable aria-label="Your photo" disabled={upload.isUploading} onPress={upload.pick}>
          <Portrait member={{ displayName, photoUrl }} mark="camera" />
        </Tappable>
        <Text variant="heading" centered>
          {displayName}
        </Text>
        <View style={styles.interests}>
          {getValues('interests').map((interest) => (
            <CategoryMark key={interest} category={interest} size={28} shape="disc" />
          ))}
        </View>
        <Button
          compact
          kind="secondary"
          icon="camera"
          label={photoUrl ? 'Change photo' : 'Add a photo'}
          busy={upload.isUploading}
          onPress={upload.pick}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  portrait: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  interests: { flexDirection: 'row', gap: space.xs, marginBottom: space.sm },
});
