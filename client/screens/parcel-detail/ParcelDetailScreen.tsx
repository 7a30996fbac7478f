import { useQuery } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getOwnOfferOptions, getParcelOptions } from '@api/@tanstack/react-query.gen';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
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
  const insets = useSafeAreaInsets();
  const parcelQuery = useQuery(getParcelOptions({ path: { parcelId } }));
  const offerQuery = useQuery(getOwnOfferOptions({ path: { parcelId } }));
  const parcel = parcelQuery.data;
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

  // Not a `Screen`, because the photos extend under the status bar.
  return (
    <Column grow key={parcelId} style={{ backgroundColor }}>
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
      {/* Keeps the status bar readable over any photo. */}
      <LinearGradient
        colors={[backgroundColor, `${backgroundColor}00`]}
        locations={[0.35, 1]}
        style={[styles.statusBarBackdrop, { height: insets.top + SPACING.sm }]}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  statusBarBackdrop: { position: 'absolute', left: 0, right: 0, opacity: 0.85 },
});
