import type { ReactNode } from 'react';

export function BlockedUsersScreen(): ReactNode {
  return null;
}
