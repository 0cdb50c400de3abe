import type { ReactNode } from 'react';
import { Banner } from '../states/banner';
import type { PhotoUpload } from './use-photo-upload';

export function UploadProblem({ upload }: { upload: PhotoUpload }): ReactNode {
  if (!upload.problem) return null;
  return (
    <Banner
      icon="alert-circle"
      tone="danger"
      message={`The photo wasn’t added. ${upload.problem}`}
      action={{ label: 'Retry', onPress: upload.retry }}
    />
  );
}
