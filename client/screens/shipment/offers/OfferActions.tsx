import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { acceptOffer, declineOffer } from '@api/sdk.gen';
import type { ReceivedOffer } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { OfferChangeNotice } from '@/components/offer/OfferChangeNotice';
import { Row } from '@/components/Stack';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { getUserName } from '@/domain/user-name';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenChat } from '@/hooks/useOpenChat';
import { useTranslation } from '@/hooks/useTranslation';

interface OfferActionsProps {
  offer: ReceivedOffer;
  /** How many pending offers an acceptance would decline. */
  otherOfferCount: number;
}

export function OfferActions({ offer, otherOfferCount }: OfferActionsProps): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const openChat = useOpenChat();
  const { id: offerId, parcelId, driver } = offer;
  const name = getUserName(driver, t);

  const openCheckout = (): void => navigation.navigate('Checkout', { parcelId });
  const acceptMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcelId }],
    mutationFn: (seenOffer: ReceivedOffer) =>
      acceptOffer({ path: { offerId }, body: { expectedVersion: seenOffer.version } }),
    onSuccess: openCheckout,
  });
  const declineMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcelId }],
    mutationFn: () => declineOffer({ path: { offerId } }),
    onSuccess: () => showToast({ tone: 'success', title: t('shipment.offers.declined') }),
  });

  async function confirmAcceptance(): Promise<void> {
    const isConfirmed =
      otherOfferCount < 1 ||
      (await askConfirmation({
        title: t('shipment.offers.acceptTitle', { name }),
        message: t('shipment.offers.acceptMessage', {
          count: otherOfferCount,
          total: formatEuros(offer.quote.totalCents),
        }),
        confirmLabel: t('shipment.offers.acceptAndPay'),
      }));
    if (isConfirmed) {
      acceptMutation.mutate(offer);
    }
  }

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('shipment.offers.declineTitle'),
      message: t('shipment.offers.declineMessage', { name }),
      confirmLabel: t('shipment.offers.decline'),
      isDestructive: true,
    });
    if (isConfirmed) {
      declineMutation.mutate();
    }
  }

  const isConflict = getErrorBody(acceptMutation.error)?.code === 'conflict';
  return (
    <>
      {isConflict && acceptMutation.variables && (
        <OfferChangeNotice before={acceptMutation.variables} after={offer} />
      )}
      <Row wrap gap="sm">
        <IconButton
          variant="subtle"
          icon="message-circle"
          label={t('shipment.messageDriver', { name })}
          onPress={() => openChat({ parcelId, driverId: driver.id })}
        />
        <Button
          grow
          variant="subtle"
          label={t('shipment.offers.decline')}
          accessibilityLabel={t('shipment.offers.declineFrom', { name })}
          isBusy={declineMutation.isPending}
          disabled={acceptMutation.isPending}
          onPress={confirmDecline}
        />
        {offer.status === 'accepted' ? (
          <Button grow label={t('shipment.offers.pay')} onPress={openCheckout} />
        ) : (
          <Button
            grow
            label={t('shipment.offers.accept')}
            accessibilityLabel={t('shipment.offers.acceptFrom', { name })}
            isBusy={acceptMutation.isPending}
            disabled={declineMutation.isPending}
            onPress={confirmAcceptance}
          />
        )}
      </Row>
    </>
  );
}
