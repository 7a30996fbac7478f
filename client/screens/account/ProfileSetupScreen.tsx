import type { ReactNode } from 'react';

export function ProfileSetupScreen(): ReactNode {
  return null;
}
