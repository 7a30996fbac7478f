import type { ReactNode } from 'react';

export function ReportSheet(_props: {
  subject: { parcelId: string } | { userId: string };
  onClose: () => void;
}): ReactNode {
  return null;
}
