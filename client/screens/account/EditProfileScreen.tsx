import type { ReactNode } from 'react';

export function EditProfileScreen(): ReactNode {
  return null;
}
