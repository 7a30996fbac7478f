import { usePrefetchQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { getScheduleOptionsOptions } from '@api/@tanstack/react-query.gen';
import type { Offer, ParcelDetail } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Price } from '@/components/Price';
import { Column, Row } from '@/components/Stack';
import { useOpenChat } from '@/hooks/useOpenChat';
import { useOpenParcel } from '@/hooks/useOpenParcel';
import { useOpenParcelsView } from '@/hooks/useOpenParcelsView';
import { useTranslation } from '@/hooks/useTranslation';
import { OfferSheet } from './OfferSheet';
import { getParcelAvailability } from './parcel-availability';
import { WithdrawButton } from './WithdrawButton';

const MIN_WIDTH_FOR_MESSAGE_LABEL = 375;

interface ParcelActionsProps {
  parcel: ParcelDetail;
  ownOffer?: Offer;
}

export function ParcelActions({ parcel, ownOffer }: ParcelActionsProps): ReactNode {
  const t = useTranslation();
  const openParcel = useOpenParcel();
  const openResultList = useOpenParcelsView('find');

  switch (getParcelAvailability(parcel)) {
    case 'own':
      return (
        <Button
          tone="sender"
          label={t('parcelDetail.own.action')}
          onPress={() => openParcel(parcel.id, 'sender')}
        />
      );
    case 'booked':
      return (
        <Button
          label={t('parcelDetail.booked.action')}
          onPress={() => openParcel(parcel.id, 'driver')}
        />
      );
    case 'open':
      return <OfferActions parcel={parcel} ownOffer={ownOffer} />;
    case 'offered':
      return (
        <Row wrap gap="sm">
          <MessageButton parcel={parcel} />
          {ownOffer && <WithdrawButton parcelId={parcel.id} offerId={ownOffer.id} />}
        </Row>
      );
    case 'reserved':
    case 'closed':
      return (
        <Row wrap gap="sm">
          <MessageButton parcel={parcel} />
          <Button grow label={t('parcelDetail.findOthers')} onPress={openResultList} />
        </Row>
      );
  }
}

function OfferActions({ parcel, ownOffer }: ParcelActionsProps): ReactNode {
  const t = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  usePrefetchQuery(
    getScheduleOptionsOptions({
      path: { parcelId: parcel.id },
      query: { date: ownOffer?.pickupDate },
    }),
  );
  return (
    <Row wrap gap="sm">
      <Column accessible style={styles.price}>
        <Price cents={parcel.suggestedPriceCents} />
        <AppText variant="caption" color="muted">
          {t('parcelDetail.suggested')}
        </AppText>
      </Column>
      <MessageButton parcel={parcel} />
      <Button grow label={t('parcelDetail.offer.open')} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && (
        <OfferSheet
          parcel={parcel}
          previousOffer={ownOffer}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

function MessageButton({ parcel }: { parcel: ParcelDetail }): ReactNode {
  const t = useTranslation();
  const openChat = useOpenChat();
  const { width, fontScale } = useWindowDimensions();
  if (!parcel.allowedActions.includes('message')) {
    return null;
  }
  const action = { label: t('common.message'), onPress: () => openChat({ parcelId: parcel.id }) };
  return width / fontScale < MIN_WIDTH_FOR_MESSAGE_LABEL ? (
    <IconButton icon="message-circle" variant="tinted" {...action} />
  ) : (
    <Button grow variant="outline" {...action} />
  );
}

const styles = StyleSheet.create({ price: { flexGrow: 1 } });
