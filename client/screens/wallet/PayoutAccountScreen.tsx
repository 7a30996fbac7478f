import type { ReactNode } from 'react';

export function PayoutAccountScreen(): ReactNode {
  return null;
}
