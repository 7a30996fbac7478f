import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { RouteSheet } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { getNextHandoverAction, type ParcelEntries } from '@/domain/handover-progress';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { useTranslation } from '@/hooks/useTranslation';
import { formatCountdown } from '@/lib/formatters';
import { describeRefusal } from './describe-refusal';
import { QueuedEntryNotice } from './QueuedEntryNotice';

interface EntryNoticeProps {
  sheet: RouteSheet;
  entries: ParcelEntries;
}

/** The state of the parcel's codes, in order of priority: a lock, a refusal or an unsent entry. */
export function EntryNotice({ sheet, entries }: EntryNoticeProps): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const lockSeconds = useRemainingSeconds(sheet.codeLockedUntil);
  const parcelId = sheet.id;
  const nextAction = getNextHandoverAction(sheet, entries);
  const entry = entries.pickup ?? entries.delivery;

  if (nextAction && sheet.isCodeBlocked) {
    return (
      <Notice
        tone="error"
        icon="lock"
        title={t('errors.handover_blocked')}
        action={{
          label: t('common.contactSupport'),
          onPress: () => navigation.navigate('NewTicket', { parcelId }),
        }}
      />
    );
  }
  if (nextAction && lockSeconds > 0) {
    return (
      <Notice
        tone="warning"
        icon="lock"
        message={t('handover.lock.notice', { countdown: formatCountdown(lockSeconds) })}
      />
    );
  }
  if (entry?.refusal) {
    const { action } = entry.payload;
    return (
      <Notice
        tone="error"
        icon="alert-circle"
        title={`${t(`handover.${action}.refused`)}.`}
        message={describeRefusal(entry.refusal, t)}
        action={{
          label: t(action === nextAction ? 'handover.refusal.retype' : 'handover.refusal.open'),
          onPress: () => navigation.navigate('CodeEntry', { parcelId, action }),
        }}
      />
    );
  }
  const lastEntry = entries.delivery ?? entries.pickup;
  return lastEntry && <QueuedEntryNotice entryId={lastEntry.id} />;
}
