import type { ReactNode } from 'react';

export function VehicleScreen(): ReactNode {
  return null;
}
