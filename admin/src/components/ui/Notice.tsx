import { clsx } from 'clsx';
import { CircleAlert } from 'lucide-react';
import type { ReactNode } from 'react';

import { describeError } from '@/api/errors';
import { type Tone, TONE_CLASSES } from '@/constants/tones';

export function Notice({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return (
    <div
      role={tone === 'danger' ? 'alert' : 'status'}
      className={clsx('flex gap-2.5 rounded-xl px-4 py-3 font-medium', TONE_CLASSES[tone])}
    >
      <CircleAlert size={18} className="mt-px" />
      <p>{children}</p>
    </div>
  );
}

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  return error && <Notice tone="danger">{describeError(error)}</Notice>;
}

export function OwnCaseNotice(): ReactNode {
  return (
    <Notice tone="warning">
      You are involved in this case, so another agent has to handle it.
    </Notice>
  );
}
