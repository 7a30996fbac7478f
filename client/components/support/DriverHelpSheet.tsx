import type { ReactNode } from 'react';

export function DriverHelpSheet(_props: { parcelId: string; onClose: () => void }): ReactNode {
  return null;
}
