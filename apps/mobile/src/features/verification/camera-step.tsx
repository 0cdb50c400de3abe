import type { PoseCode } from '@hereabouts/contract';
import { useIsFocused } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';
import { Button } from '../../components/button';
import { EmptyState } from '../../components/states/empty-state';
import { outside } from '../../core/outside';
import type { LocalPhoto } from '../../device/photos';
import type { Shutter } from '../../device/selfie-camera';
import { PoseFrame } from './pose-frame';
import { VerificationPage } from './verification-page';

interface Props {
  pose: PoseCode;
  onTaken: (selfie: LocalPhoto) => void;
}

export function CameraStep({ pose, onTaken }: Props): ReactNode {
  const { Viewfinder } = outside().selfieCamera;
  // The camera must not stay on behind a screen that a notification has opened.
  const isFocused = useIsFocused();
  const shutter = useRef<Shutter>(null);
  const [camera, setCamera] = useState<'starting' | 'ready' | 'failed'>('starting');
  const shot = useMutation({
    mutationFn: ({ take }: Shutter) => take(),
    onSuccess: (selfie) => onTaken(selfie),
    onError: () => setCamera('failed'),
  });

  const footer = (
    <Button
      icon="camera"
      label="Take selfie"
      busy={shot.isPending}
      disabled={camera !== 'ready'}
      onPress={() => shutter.current && shot.mutate(shutter.current)}
    />
  );

  return (
    <VerificationPage footer={footer}>
      <PoseFrame pose={pose} hint="Keep your face and your hand in the frame.">
        {camera === 'failed' && (
          <EmptyState
            icon="videocam-off"
            title="The camera isn’t working"
            body="Another app may be using it."
            action={{ label: 'Retry', onPress: () => setCamera('starting') }}
          />
        )}
        {camera !== 'failed' && isFocused && (
          <Viewfinder
            ref={shutter}
            onReady={() => setCamera('ready')}
            onFail={() => setCamera('failed')}
          />
        )}
      </PoseFrame>
    </VerificationPage>
  );
}
