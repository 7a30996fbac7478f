import type { ReactNode } from 'react';

import { formatCents } from '@/lib/format';

/** Shows a dash while `cents` is unknown. */
export function Amount({ cents }: { cents: number | undefined }): ReactNode {
  return (
    <span className="whitespace-nowrap tabular-nums">
      {cents === undefined ? '–' : formatCents(cents)}
    </span>
  );
}
