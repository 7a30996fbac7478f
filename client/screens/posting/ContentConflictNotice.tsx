import type { ReactNode } from 'react';

import type { DraftContent } from '@api/types.gen';
import { ConflictNotice } from '@/components/ConflictNotice';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { listContentChanges } from './describe-changes';

export interface ContentConflict {
  /** What another device has done. */
  kind: 'published' | 'draftChanged' | 'parcelChanged';
  before: DraftContent;
  after: DraftContent;
}

export function ContentConflictNotice({ kind, before, after }: ContentConflict): ReactNode {
  const t = useTranslation();
  const changes = listContentChanges(before, after, t, useFormatters());
  return <ConflictNotice title={t(`posting.conflicts.${kind}`)} changes={changes} />;
}
