import type { ReactNode } from 'react';
import { Header } from '../components/header';
import { Screen } from '../components/screen';

export function PhotoViewerScreen(): ReactNode {
  return <Screen header={<Header title="PhotoViewer" />}>{null}</Screen>;
}
