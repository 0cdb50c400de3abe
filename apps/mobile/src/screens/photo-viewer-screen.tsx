import type { ReactNode } from 'react';
import type { ScreenProps } from '../core/routing/routes';
import { PhotoViewer } from '../features/chat/viewer/photo-viewer';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactNode {
  return <PhotoViewer url={route.params.url} />;
}
