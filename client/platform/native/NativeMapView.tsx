import type { ReactNode } from 'react';

export function NativeMapView(): ReactNode {
  return null;
}
