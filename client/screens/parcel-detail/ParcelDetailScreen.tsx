import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { getOwnOfferOptions, getParcelOptions } from '@api/@tanstack/react-query.gen';
import type { Offer, ParcelDetail } from '@api/types.gen';
import { isNotFound } from '@/api/errors';
import { EdgeToEdgeScreen } from '@/components/EdgeToEdgeScreen';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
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
import { ParcelSkeleton } from './ParcelSkeleton';
import { ParcelToolbar, TOOLBAR_HEIGHT } from './ParcelToolbar';

/** The picture's height below the status bar, as a fraction of the window's width. */
const PICTURE_HEIGHT_RATIO = 0.48;

export function ParcelDetailScreen({ route }: ScreenProps<'ParcelDetail'>): ReactNode {
  const t = useTranslation();
  const { parcelId, detour } = route.params;
  const parcelQuery = useQuery(getParcelOptions({ path: { parcelId } }));
  const offerQuery = useQuery(getOwnOfferOptions({ path: { parcelId } }));
  // A listing that was taken down can still be in the cache.
  const parcel = isNotFound(parcelQuery.error) ? undefined : parcelQuery.data;

  if (!parcel || offerQuery.isLoading) {
    return (
      <Screen header={<ScreenHeader title={t('parcelDetail.title')} />}>
        <ScreenBody>
          <QueryFallback query={parcelQuery} skeleton={<ParcelSkeleton />} />
        </ScreenBody>
      </Screen>
    );
  }

  return (
    <ParcelDetailBody
      key={parcelId}
      parcel={parcel}
      ownOffer={offerQuery.data?.offer ?? undefined}
      detour={detour}
      onRefresh={() => Promise.all([parcelQuery.refetch(), offerQuery.refetch()])}
    />
  );
}

interface ParcelDetailBodyProps {
  parcel: ParcelDetail;
  ownOffer?: Offer;
  detour?: { minutes: number; km: number };
  onRefresh: () => Promise<unknown>;
}

function ParcelDetailBody({
  parcel,
  ownOffer,
  detour,
  onRefresh,
}: ParcelDetailBodyProps): ReactNode {
  const { page, card, isDark } = useTheme();
  const backgroundColor = isDark ? page : card;
  const pictureHeight = Math.round(useWindowDimensions().width * PICTURE_HEIGHT_RATIO);
  const [isPictureHidden, setIsPictureHidden] = useState(false);
  return (
    <EdgeToEdgeScreen backgroundColor={backgroundColor}>
      <Column grow>
        <ParcelToolbar
          parcel={parcel}
          backgroundColor={isPictureHidden ? backgroundColor : undefined}
        />
        <ScreenBody
          gap="lg"
          footer={<ParcelActions parcel={parcel} ownOffer={ownOffer} />}
          onRefresh={onRefresh}
          onScroll={({ nativeEvent }) =>
            setIsPictureHidden(nativeEvent.contentOffset.y > pictureHeight - TOOLBAR_HEIGHT)
          }
        >
          <ParcelHero parcel={parcel} pictureHeight={pictureHeight} />
          <ParcelHeading parcel={parcel} detour={detour} />
          <AvailabilityNotice parcel={parcel} ownOffer={ownOffer} />
          {parcel.allowedActions.includes('offer') && <InvitationNotice parcelId={parcel.id} />}
          <ParcelRouteCard parcel={parcel} isFromRouteSearch={detour !== undefined} />
          <ParcelFacts parcel={parcel} />
        </ScreenBody>
      </Column>
    </EdgeToEdgeScreen>
  );
}
