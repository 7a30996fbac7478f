import type { ReactNode } from 'react';

export function PostParcelScreen(): ReactNode {
  return null;
}
