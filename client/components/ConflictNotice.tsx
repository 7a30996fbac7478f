import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from './AppText';
import { Notice } from './Notice';

export interface FieldChange {
  label: string;
  before: string;
  after: string;
}

interface ConflictNoticeProps {
  /** Says who changed what. */
  title: string;
  /** Rows whose `before` equals their `after` are left out. */
  changes: FieldChange[];
}

/** Shows what changed while a form was open. */
export function ConflictNotice({ title, changes }: ConflictNoticeProps): ReactNode {
  const t = useTranslation();
  useAnnouncement(title);

  return (
    <Notice icon="alert-triangle" tone="warning" title={title}>
      {changes
        .filter(({ before, after }) => before !== after)
        .map(({ label, before, after }) => (
          <AppText
            key={label}
            variant="small"
            color="warning"
            aria-label={t('common.fieldChange', { label, before, after })}
          >
            {t('common.fieldLabel', { label })}{' '}
            <AppText variant="small" color="warning" isStruck>
              {before}
            </AppText>
            {before ? ' → ' : ''}
            <AppText variant="label" color="warning">
              {after || '–'}
            </AppText>
          </AppText>
        ))}
    </Notice>
  );
}
