import { clsx } from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

import { type Tone, TONE_CLASSES } from '@/constants/tones';

export interface EmptyStateProps {
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message: string;
  action?: ReactNode;
}

export function EmptyState({
  icon: Icon,
  tone = 'primary',
  title,
  message,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className="flex flex-col items-center px-6 py-12 text-center"
    >
      <div className={clsx('grid size-14 place-items-center rounded-2xl', TONE_CLASSES[tone])}>
        <Icon size={24} />
      </div>
      <p className="mt-4 text-base font-semibold">{title}</p>
      <p className="mt-1 max-w-sm text-balance wrap-anywhere text-muted">{message}</p>
      {action && <div className="mt-4">{action}</div>}
    </div>
  );
}
