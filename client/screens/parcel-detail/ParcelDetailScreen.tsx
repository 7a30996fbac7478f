import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getOwnOfferOptions, getParcelOptions } from '@api/@tanstack/react-query.gen';
import { isNotFound } from '@/api/errors';
import { EdgeToEdgeScreen } from '@/components/EdgeToEdgeScreen';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { InvitationNotice } from '../invitations/InvitationNotice';
import { AvailabilityNotice } from './AvailabilityNotice';
import { ParcelActions } from './ParcelActions';
import { ParcelFacts } from './ParcelFacts';
import { ParcelHeading } from './ParcelHeading';
import { ParcelHero } from './ParcelHero';
import { ParcelRouteCard } from './ParcelRouteCard';

export function ParcelDetailScreen({ route }: ScreenProps<'ParcelDetail'>): ReactNode {
  const t = useTranslation();
  const { parcelId, detour } = route.params;
  const { page, card, isDark } = useTheme();
  const parcelQuery = useQuery(getParcelOptions({ path: { parcelId } }));
  const offerQuery = useQuery(getOwnOfferOptions({ path: { parcelId } }));
  // A listing that was taken down can still be in the cache.
  const parcel = isNotFound(parcelQuery.error) ? undefined : parcelQuery.data;
  const ownOffer = offerQuery.data?.offer ?? undefined;
  const backgroundColor = isDark ? page : card;

  if (!parcel || offerQuery.isLoading) {
    return (
      <Screen header={<ScreenHeader title={t('parcelDetail.title')} />}>
        <ScreenBody>
          <QueryFallback query={parcelQuery} />
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <EdgeToEdgeScreen key={parcelId} backgroundColor={backgroundColor}>
      <ScreenBody
        gap="lg"
        footer={<ParcelActions parcel={parcel} ownOffer={ownOffer} />}
        onRefresh={() => Promise.all([parcelQuery.refetch(), offerQuery.refetch()])}
      >
        <ParcelHero parcel={parcel} />
        <ParcelHeading parcel={parcel} detour={detour} />
        <AvailabilityNotice parcel={parcel} ownOffer={ownOffer} />
        {parcel.allowedActions.includes('offer') && <InvitationNotice parcelId={parcelId} />}
        <ParcelRouteCard parcel={parcel} isFromRouteSearch={detour !== undefined} />
        <ParcelFacts parcel={parcel} />
      </ScreenBody>
    </EdgeToEdgeScreen>
  );
}
