import type { ReactNode } from 'react';

export function ShipmentsView(): ReactNode {
  return null;
}
