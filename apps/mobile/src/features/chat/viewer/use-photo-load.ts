import { useState } from 'react';
import { useCatchUp } from '../../../core/server/live';

interface PhotoLoad {
  hasFailed: boolean;
  onError: () => void;
  retry: () => void;
}

/** Draw the photo only while it has not failed. A retry or a new connection then loads it anew. */
export function usePhotoLoad(): PhotoLoad {
  const [hasFailed, setHasFailed] = useState(false);
  const retry = (): void => setHasFailed(false);
  useCatchUp(retry);
  return { hasFailed, retry, onError: () => setHasFailed(true) };
}
