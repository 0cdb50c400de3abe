import { api } from '@hereabouts/contract';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { NotLoaded } from '../../components/states/loaded';
import { queryFor } from '../../core/cache/queries';
import type { LocalPhoto } from '../../device/photos';
import { CameraStep } from './camera-step';
import { PoseSkeleton, PoseStep } from './pose-step';
import { SendStep } from './send-step';
import { VerificationPage } from './verification-page';

export function SelfieSteps(): ReactNode {
  // A review changes the pose, so an earlier one is never shown from the cache.
  const query = useQuery({ ...queryFor(api.getPose), gcTime: 0, meta: { saved: false } });
  const [isCameraAllowed, setIsCameraAllowed] = useState(false);
  const [selfie, setSelfie] = useState<LocalPhoto | null>(null);
  const pose = query.data?.poseCode;

  if (!pose) {
    return (
      <VerificationPage>
        <NotLoaded query={query} skeleton={<PoseSkeleton />} />
      </VerificationPage>
    );
  }
  if (selfie) return <SendStep pose={pose} selfie={selfie} onRetake={() => setSelfie(null)} />;
  if (isCameraAllowed) return <CameraStep pose={pose} onTaken={setSelfie} />;
  return <PoseStep pose={pose} onCameraAllowed={() => setIsCameraAllowed(true)} />;
}
