import type { ReactNode } from 'react';

export function TrackingLinksSheet(_props: { parcelId: string; onClose: () => void }): ReactNode {
  return null;
}
