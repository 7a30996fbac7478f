import type { ReactNode } from 'react';

export function PublicProfileScreen(): ReactNode {
  return null;
}
