import type { ReactNode } from 'react';

import type { ProposalStatus, Timestamp } from '@api/types.gen';
import type { BadgeProps } from '@/domain/status-badge';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Row } from './Stack';

const APPEARANCES_BY_STATUS: Record<
  Exclude<ProposalStatus, 'open'>,
  Pick<BadgeProps, 'icon' | 'tone'>
> = {
  accepted: { icon: 'check', tone: 'success' },
  declined: { icon: 'x', tone: 'neutral' },
  withdrawn: { icon: 'corner-up-left', tone: 'neutral' },
  lapsed: { icon: 'clock', tone: 'neutral' },
};

interface ProposalHeadingProps {
  status: ProposalStatus;
  /** Undefined for the viewer's own proposal. */
  proposerName?: string;
  sentAt?: Timestamp;
}

/** The first row of a price or date proposal's card: who made it, and what became of it. */
export function ProposalHeading({ status, proposerName, sentAt }: ProposalHeadingProps): ReactNode {
  const t = useTranslation();
  const { formatTime } = useFormatters();
  const { role } = useTheme();
  return (
    <Row gap="sm">
      <Row grow wrap gap="xs">
        <Badge
          icon="repeat"
          tone={status === 'open' ? role : 'neutral'}
          label={
            proposerName
              ? t('offers.proposal.from', { name: proposerName })
              : t('offers.proposal.own')
          }
        />
        {status !== 'open' && (
          <Badge
            {...APPEARANCES_BY_STATUS[status]}
            label={t(`offers.proposal.statuses.${status}`)}
          />
        )}
      </Row>
      {sentAt && (
        <AppText variant="caption" color="muted" isTabular>
          {formatTime(sentAt)}
        </AppText>
      )}
    </Row>
  );
}
