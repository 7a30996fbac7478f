import type { ReactNode } from 'react';

export function DeliveriesView(): ReactNode {
  return null;
}
