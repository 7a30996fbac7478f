import type { ReactNode } from 'react';

export function TestMapView(): ReactNode {
  return null;
}
