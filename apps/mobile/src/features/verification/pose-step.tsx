import type { PoseCode } from '@hereabouts/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../../components/button';
import { Card } from '../../components/card';
import { describePose, PosePicture } from '../../components/members/pose';
import { Row } from '../../components/row';
import { Banner } from '../../components/states/banner';
import { Bone, Skeleton } from '../../components/states/skeleton';
import { Text } from '../../components/text';
import { outside } from '../../core/outside';
import { useMe } from '../../core/session/session-state';
import { radius, space } from '../../core/theme';
import { VerificationPage } from './verification-page';

function usePictureSide(): number {
  return Math.round(useWindowDimensions().height / 3);
}

interface Props {
  pose: PoseCode;
  onCameraAllowed: () => void;
}

export function PoseStep({ pose, onCameraAllowed }: Props): ReactNode {
  const { selfieCamera, system } = outside();
  const side = usePictureSide();
  const wasRejected = useMe().verification === 'rejected';
  const access = useMutation({
    mutationFn: selfieCamera.requestAccess,
    onSuccess: (isAllowed) => isAllowed && onCameraAllowed(),
  });

  const footer = (
    <>
      {access.data === false && (
        <Banner
          icon="videocam-off"
          tone="danger"
          message="Hereabouts can’t use the camera. Allow it, then try again."
          action={{ label: 'Settings', onPress: system.openSettings }}
        />
      )}
      <Button icon="camera" label="Open camera" onPress={() => access.mutate()} />
    </>
  );

  return (
    <VerificationPage footer={footer}>
      {wasRejected && (
        <Banner
          icon="alert-circle"
          tone="waiting"
          message="Your last selfie didn’t match the pose or your photos. Try again in good light."
        />
      )}
      <View style={styles.lead}>
        <PosePicture
          code={pose}
          style={{ width: side, height: side, borderRadius: radius.sheet }}
        />
        <View>
          <Text variant="heading" centered>
            Copy this pose
          </Text>
          <Text tone="muted" centered>
            {describePose(pose)}
          </Text>
        </View>
      </View>
      <Card>
        <Row
          icon="checkmark-circle"
          title="Get the badge"
          caption="It tells people that you look like your photos."
        />
        <Row
          icon="lock-closed"
          title="Your selfie stays private"
          caption="Only moderators see it, and it’s deleted after review."
        />
      </Card>
    </VerificationPage>
  );
}

export function PoseSkeleton(): ReactNode {
  const side = usePictureSide();
  return (
    <Skeleton style={styles.lead}>
      <Bone width={side} height={side} />
      <Bone width="50%" height={22} />
      <Bone width="65%" height={16} />
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  lead: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
});
