import type { ReactNode } from 'react';

export function AlertFormScreen(): ReactNode {
  return null;
}
