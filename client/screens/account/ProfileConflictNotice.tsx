import type { ReactNode } from 'react';

import type { Account } from '@api/types.gen';
import { formatPhone } from '@shared/format-phone';
import { ConflictNotice, type FieldChange } from '@/components/ConflictNotice';
import { useTranslation } from '@/hooks/useTranslation';

interface ProfileConflictNoticeProps {
  before: Account;
  after: Account;
}

export function ProfileConflictNotice({ before, after }: ProfileConflictNoticeProps): ReactNode {
  const t = useTranslation();
  const compareField = (
    name: 'displayName' | 'phone' | 'accountType' | 'companyId' | 'photo',
    formatValue: (account: Account) => string,
  ): FieldChange => ({
    label: t(`account.profile.${name}`),
    before: formatValue(before),
    after: formatValue(after),
  });

  return (
    <ConflictNotice
      title={t('account.profile.conflict')}
      changes={[
        compareField('displayName', ({ displayName }) => displayName ?? ''),
        compareField('phone', ({ phone }) => formatPhone(phone ?? '')),
        compareField('accountType', ({ accountType }) =>
          t(`account.profile.accountTypes.${accountType}`),
        ),
        compareField('companyId', ({ companyId }) => companyId ?? ''),
        compareField('photo', ({ photoId }) =>
          photoId === before.photoId ? '' : t('account.profile.photoChanged'),
        ),
      ]}
    />
  );
}
