import type { ReactNode } from 'react';

export function ReceiptScreen(): ReactNode {
  return null;
}
