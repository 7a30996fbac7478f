import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { type Tone, TONE_CLASSES } from '@/constants/tones';

export interface StatProps {
  icon: LucideIcon;
  tone: Tone;
  label: string;
  value: string;
  /** Sits at the end of the card. */
  children?: ReactNode;
}

/** A card with one figure. */
export function Stat({ icon: Icon, tone, label, value, children }: StatProps): ReactNode {
  return (
    <div className="flex h-full items-center gap-3 rounded-2xl border bg-card p-4">
      <span
        className={clsx('grid size-12 shrink-0 place-items-center rounded-xl', TONE_CLASSES[tone])}
      >
        <Icon size={22} />
      </span>
      <span className="min-w-0 grow">
        <span className="block text-xl font-bold wrap-anywhere tabular-nums">{value}</span>
        <span className="block text-muted">{label}</span>
      </span>
      {children}
    </div>
  );
}
