import type { ReactNode } from 'react';

export function StoreSection(): ReactNode {
  return null;
}
