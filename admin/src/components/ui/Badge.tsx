import { clsx } from 'clsx';
import type { ReactNode } from 'react';

import { type Tone, TONE_CLASSES } from '@/constants/tones';

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return (
    <span
      className={clsx(
        'inline-block rounded-full px-2.5 py-1 text-xs font-semibold whitespace-nowrap',
        TONE_CLASSES[tone],
      )}
    >
      {children}
    </span>
  );
}
