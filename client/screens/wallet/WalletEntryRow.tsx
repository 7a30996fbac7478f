import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { PayoutStatus, WalletEntry, WalletEntryKind } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { IconDisc } from '@/components/IconDisc';
import { ParcelThumbnail } from '@/components/parcel/ParcelThumbnail';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { SIZES } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenParcel } from '@/hooks/useOpenParcel';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translate } from '@/i18n/translate';
import { formatRoute } from '@/lib/formatters';

/** Below this width, in points of unscaled text, the picture is hidden so that the title fits. */
const MIN_WIDTH_WITH_PICTURE = 340;

const APPEARANCES: Record<WalletEntryKind | PayoutStatus, { icon: IconName; tone: Tone }> = {
  earning: { icon: 'package', tone: 'success' },
  cancellation_share: { icon: 'calendar', tone: 'success' },
  cover_claim: { icon: 'shield', tone: 'success' },
  payout_requested: { icon: 'clock', tone: 'warning' },
  credit_reversed: { icon: 'rotate-ccw', tone: 'error' },
  credit_restored: { icon: 'rotate-cw', tone: 'success' },
  pending: { icon: 'clock', tone: 'warning' },
  paid: { icon: 'arrow-up-right', tone: 'driver' },
  failed: { icon: 'corner-down-left', tone: 'error' },
};

/** A credit opens its parcel; a payout opens nothing. */
export function WalletEntryRow({ entry }: { entry: WalletEntry }): ReactNode {
  const t = useTranslation();
  const { formatDate, formatExactEuros } = useFormatters();
  const openParcel = useOpenParcel();
  const { width, fontScale } = useWindowDimensions();
  const { kind, parcel, payoutStatus } = entry;
  const isCredit = parcel !== null && kind !== 'credit_reversed';
  const isFailed = payoutStatus === 'failed';
  const picture =
    kind === 'earning' && parcel ? (
      <ParcelThumbnail photoId={parcel.photoId} preset={parcel.preset} size={40} />
    ) : (
      <IconDisc {...APPEARANCES[payoutStatus ?? kind]} size={40} />
    );

  const content = (
    <Row gap="md" accessible={!parcel} style={styles.row}>
      {width / fontScale >= MIN_WIDTH_WITH_PICTURE && picture}
      <Column grow>
        <Row gap="sm" align="flex-start">
          <AppText grow variant="subheading" numberOfLines={2}>
            {parcel?.title ?? t('wallet.history.kinds.payout_requested')}
          </AppText>
          <AppText
            variant="subheading"
            color={isCredit ? 'success' : 'text'}
            isTabular
            isStruck={isFailed}
          >
            {`${isCredit ? '+' : '−'}${formatExactEuros(entry.amountCents)}`}
          </AppText>
        </Row>
        <AppText variant="small" color={isFailed ? 'error' : 'muted'}>
          {`${describeEntry(entry, t)} · ${formatDate(entry.createdAt, 'short')}`}
        </AppText>
      </Column>
    </Row>
  );

  if (!parcel) {
    return content;
  }
  const role = kind === 'cover_claim' ? 'sender' : 'driver';
  return <Touchable onPress={() => openParcel(parcel.id, role)}>{content}</Touchable>;
}

function describeEntry(
  { kind, parcel, payoutStatus, isReturned }: WalletEntry,
  t: Translate,
): string {
  if (payoutStatus) {
    return t(`wallet.history.payoutStatuses.${isReturned ? 'returned' : payoutStatus}`);
  }
  return kind === 'earning' && parcel
    ? formatRoute(parcel.pickupTown, parcel.dropTown)
    : t(`wallet.history.kinds.${kind}`);
}

const styles = StyleSheet.create({
  row: { minHeight: SIZES.touchTarget },
});
