import type { ReactNode } from 'react';

export function TicketScreen(): ReactNode {
  return null;
}
