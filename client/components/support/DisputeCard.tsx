import type { ReactNode } from 'react';

export function DisputeCard(_props: { parcelId: string }): ReactNode {
  return null;
}
