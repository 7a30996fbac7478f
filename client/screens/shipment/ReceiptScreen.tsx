import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getReceiptOptions } from '@api/@tanstack/react-query.gen';
import type { ReceiptEntry } from '@api/types.gen';
import { AmountRow } from '@/components/AmountRow';
import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Notice } from '@/components/Notice';
import { QuoteCard } from '@/components/payment/QuoteCard';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column, Row } from '@/components/Stack';
import type { ScreenProps } from '@/constants/routes';
import { getUserName } from '@/domain/user-name';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { formatRoute } from '@/lib/formatters';
import { ParcelInvoices } from './ParcelInvoices';

export function ReceiptScreen({ route, navigation }: ScreenProps<'Receipt'>): ReactNode {
  const t = useTranslation();
  const { parcelId } = route.params;
  const query = useQuery(getReceiptOptions({ path: { parcelId } }));
  return (
    <Screen
      header={
        <ScreenHeader title={t('shipment.receipt.title')} subtitle={query.data?.parcel.reference} />
      }
      offlineHint={t('common.offline.cached')}
    >
      <QueryView query={query}>
        {({ parcel, driver, quote, entries, netPaidCents }) => (
          <ScreenBody onRefresh={query.refetch}>
            <QuoteCard
              parcel={parcel}
              quote={quote}
              detail={`${formatRoute(parcel.pickupTown, parcel.dropTown)} · ${getUserName(driver, t)}`}
            />
            <Card>
              <AppText role="heading" variant="subheading">
                {t('shipment.receipt.history')}
              </AppText>
              {entries.map((entry) => (
                <ReceiptEntryRow key={entry.id} entry={entry} />
              ))}
              <Divider />
              <AmountRow isTotal label={t('shipment.receipt.netPaid')} cents={netPaidCents} />
            </Card>
            {entries.some(({ isVoid }) => isVoid) && (
              <Notice tone="neutral" icon="info" message={t('shipment.receipt.voidDelay')} />
            )}
            {entries.some(({ kind, isVoid }) => kind === 'refund' && !isVoid) && (
              <Notice tone="neutral" icon="info" message={t('shipment.receipt.refundDelay')} />
            )}
            <ParcelInvoices parcelId={parcelId} />
            <Button
              isCompact
              variant="text"
              label={t('shipment.receipt.help')}
              onPress={() => navigation.navigate('NewTicket', { parcelId })}
            />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}

function ReceiptEntryRow({ entry }: { entry: ReceiptEntry }): ReactNode {
  const t = useTranslation();
  const { formatDateTime, formatExactEuros } = useFormatters();
  const isRefund = entry.kind !== 'charge';
  const voidLabel = isRefund ? 'released' : 'reserved';
  return (
    <Row gap="md" align="flex-start">
      <Column grow gap="xs" align="flex-start">
        <AppText>{t(`shipment.receipt.${entry.isVoid ? voidLabel : entry.kind}`)}</AppText>
        <AppText variant="small" color="muted">
          {formatDateTime(entry.createdAt)}
        </AppText>
        {!entry.isSettled && (
          <Badge tone="warning" icon="clock" label={t('shipment.receipt.inProgress')} />
        )}
      </Column>
      <AppText isTabular color={isRefund ? 'success' : 'text'}>
        {formatExactEuros(isRefund ? -entry.amountCents : entry.amountCents)}
      </AppText>
    </Row>
  );
}
