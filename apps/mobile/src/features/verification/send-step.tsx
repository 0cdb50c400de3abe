import { api, type PoseCode } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/button';
import { rowStyles } from '../../components/row';
import { call, uploadPhoto } from '../../core/server/http';
import { useIsOnline } from '../../core/server/online';
import { setMe } from '../../core/session/session';
import type { LocalPhoto } from '../../device/photos';
import { PoseFrame } from './pose-frame';
import { VerificationPage } from './verification-page';

async function sendSelfie({ uri }: LocalPhoto): Promise<void> {
  const { url } = await uploadPhoto(uri, 'selfie');
  await setMe(await call(api.requestVerification, { body: { selfieUrl: url } }));
}

interface Props {
  pose: PoseCode;
  selfie: LocalPhoto;
  onRetake: () => void;
}

export function SendStep({ pose, selfie, onRetake }: Props): ReactNode {
  const isOnline = useIsOnline();
  const send = useMutation({ mutationFn: sendSelfie });

  const footer = (
    <View style={rowStyles.row}>
      <Button kind="secondary" label="Retake" disabled={send.isPending} onPress={onRetake} />
      <Button
        label="Send for review"
        busy={send.isPending}
        disabled={!isOnline}
        style={rowStyles.words}
        onPress={() => send.mutate(selfie)}
      />
    </View>
  );

  return (
    <VerificationPage footer={footer}>
      <PoseFrame pose={pose} hint="Are your face and your hand easy to see?">
        <Image
          accessible
          accessibilityLabel="Your selfie"
          source={selfie.uri}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      </PoseFrame>
    </VerificationPage>
  );
}
