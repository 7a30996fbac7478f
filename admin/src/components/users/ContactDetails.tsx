import type { ReactNode } from 'react';

import type { Account, Locale } from '@api/types.gen';
import { formatPhone } from '@shared/format-phone';
import { formatDate } from '@/lib/format';
import { Detail } from '../ui/DetailList';

const LANGUAGE_LABELS: Record<Locale, string> = { en: 'English', fr: 'French' };

/** Rows for a `DetailList`. */
export function ContactDetails({ user }: { user: Account }): ReactNode {
  return (
    <>
      {user.email && <Detail label="E-mail">{user.email}</Detail>}
      {user.phone && (
        <Detail label="Phone">
          <a href={`tel:${user.phone}`} className="text-link">
            {formatPhone(user.phone)}
          </a>
        </Detail>
      )}
      <Detail label="Language">{LANGUAGE_LABELS[user.locale]}</Detail>
      <Detail label="Member since">{formatDate(user.createdAt)}</Detail>
    </>
  );
}
