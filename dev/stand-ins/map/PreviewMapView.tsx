import type { ReactNode } from 'react';

export function PreviewMapView(): ReactNode {
  return null;
}
