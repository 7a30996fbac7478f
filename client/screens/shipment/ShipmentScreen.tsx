import type { ReactNode } from 'react';

export function ShipmentScreen(): ReactNode {
  return null;
}
