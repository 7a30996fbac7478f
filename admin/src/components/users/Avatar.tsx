import { clsx } from 'clsx';
import { User } from 'lucide-react';
import type { ReactNode } from 'react';

import type { Account } from '@api/types.gen';
import { getInitials } from '@shared/initials';
import { type Tone, TONE_CLASSES } from '@/constants/tones';
import { Photo } from '../photos/Photo';

export function Avatar({ user, tone = 'primary' }: { user: Account; tone?: Tone }): ReactNode {
  if (user.photoId) {
    return <Photo photoId={user.photoId} alt="" className="size-11 rounded-full object-cover" />;
  }
  return (
    <span
      aria-hidden
      className={clsx(
        'grid size-11 shrink-0 place-items-center rounded-full font-semibold',
        TONE_CLASSES[tone],
      )}
    >
      {user.displayName ? getInitials(user.displayName) : <User size={20} />}
    </span>
  );
}
