import type { ReactNode } from 'react';

export function RouteSheetScreen(): ReactNode {
  return null;
}
