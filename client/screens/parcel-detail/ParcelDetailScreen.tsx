import type { ReactNode } from 'react';

export function ParcelDetailScreen(): ReactNode {
  return null;
}
