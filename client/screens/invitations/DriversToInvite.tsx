import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listMatchingDriversOptions } from '@api/@tanstack/react-query.gen';
import { SectionHeading } from '@/components/Headings';
import { Notice } from '@/components/Notice';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useTranslation } from '@/hooks/useTranslation';
import { MatchingDriverCard } from './MatchingDriverCard';

interface DriversToInviteProps {
  parcelId: string;
  /** Shown when there is nobody to invite. */
  emptyState: ReactNode;
}

export function DriversToInvite({ parcelId, emptyState }: DriversToInviteProps): ReactNode {
  const t = useTranslation();
  const { data, isLoading, isError, refetch } = useQuery(
    listMatchingDriversOptions({ path: { parcelId } }),
  );

  if (isLoading) {
    return <Skeleton />;
  }
  if (!data?.items.length) {
    return (
      <>
        {isError && (
          <Notice
            icon="alert-triangle"
            tone="warning"
            message={t('invitations.drivers.loadFailed')}
            action={{ label: t('common.retry'), onPress: refetch }}
          />
        )}
        {emptyState}
      </>
    );
  }

  const { items, remainingInvitationCount } = data;
  const canInvite = remainingInvitationCount > 0;
  const titleKey = items.every(({ trip }) => trip) ? 'onRouteCount' : 'count';
  return (
    <Column gap="md">
      <SectionHeading
        title={t(`invitations.drivers.${titleKey}`, { count: items.length })}
        hint={t(canInvite ? 'invitations.drivers.hint' : 'errors.invitation_limit_reached', {
          count: items.length,
        })}
      />
      {items.map((match) => (
        <MatchingDriverCard
          key={match.driver.id}
          parcelId={parcelId}
          match={match}
          canInvite={canInvite}
        />
      ))}
    </Column>
  );
}
