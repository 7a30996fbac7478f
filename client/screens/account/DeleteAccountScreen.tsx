import type { ReactNode } from 'react';

export function DeleteAccountScreen(): ReactNode {
  return null;
}
