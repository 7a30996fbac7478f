import type { ReactNode } from 'react';

export function FindView(): ReactNode {
  return null;
}
