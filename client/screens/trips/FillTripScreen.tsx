import type { ReactNode } from 'react';

export function FillTripScreen(): ReactNode {
  return null;
}
