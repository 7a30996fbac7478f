import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Dispute } from '@api/types.gen';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import type { TextKey } from '@/i18n/translate';
import { AmountRow } from '../AmountRow';
import { AppText } from '../AppText';
import { PhotoButton } from '../photo/PhotoButton';
import { Column, Row } from '../Stack';

interface ReportedProblemProps {
  dispute: Dispute;
  /** False in a thread that has the description as a message. */
  hasDescription?: boolean;
}

export function ReportedProblem({
  dispute,
  hasDescription = true,
}: ReportedProblemProps): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const { reason, description, photoIds, claimCents, viewerRole, createdAt } = dispute;
  return (
    <Column gap="md">
      <Column gap="xs">
        <AppText variant="caption" color="muted">
          {t(getOpenerTextKey(dispute), { date: formatDate(createdAt, 'short') })}
        </AppText>
        <AppText variant="subheading">{t(`support.dispute.reasons.${reason}`)}</AppText>
        {hasDescription && <AppText variant="small">{description}</AppText>}
      </Column>
      {photoIds.length > 0 && (
        <Row wrap gap="sm">
          {photoIds.map((photoId) => (
            <PhotoButton key={photoId} photoId={photoId} photoIds={photoIds} style={styles.photo} />
          ))}
        </Row>
      )}
      {/* The cover pays a claim, so showing it to the driver would read as a bill. */}
      {viewerRole === 'sender' && claimCents > 0 && (
        <AmountRow label={t('support.dispute.claimed')} cents={claimCents} />
      )}
    </Column>
  );
}

function getOpenerTextKey({ openerRole, viewerRole }: Dispute): TextKey {
  if (openerRole === 'agent') {
    return 'support.dispute.reportedByAgent';
  }
  return viewerRole === 'sender'
    ? 'support.dispute.reportedByYou'
    : 'support.dispute.reportedBySender';
}

const styles = StyleSheet.create({ photo: { width: 72, height: 72 } });
