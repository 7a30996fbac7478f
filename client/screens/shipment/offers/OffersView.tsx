import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { listReceivedOffersInfiniteOptions } from '@api/@tanstack/react-query.gen';
import type { ReceivedOffer, Shipment } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { GroupHeading } from '@/components/Headings';
import { PagedList } from '@/components/PagedList';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { formatRoute } from '@/lib/formatters';
import { EndedOfferCard } from './EndedOfferCard';
import { NoOffersState } from './NoOffersState';
import { buildOfferRows, type OfferRow } from './offer-rows';
import { OfferCard } from './OfferCard';

/** The API pages by date, so its largest page keeps the order by price stable while scrolling. */
const PAGE_SIZE = 100;

interface OffersViewProps {
  shipment: Shipment;
  onRefresh: () => Promise<unknown>;
}

/** A published parcel and the offers that it has received. */
export function OffersView({ shipment, onRefresh }: OffersViewProps): ReactNode {
  const t = useTranslation();
  const parcelId = shipment.id;
  const { query, items: offers } = usePagedQuery(
    listReceivedOffersInfiniteOptions({ path: { parcelId }, query: { limit: PAGE_SIZE } }),
  );

  function renderRow(row: OfferRow<ReceivedOffer>): ReactElement {
    switch (row.type) {
      case 'no_open_offer':
        return <NoOffersState shipment={shipment} />;
      case 'open_heading':
        return (
          <Row wrap gap="sm" justify="space-between">
            <AppText role="heading" variant="heading">
              {shipment.allowedActions.includes('pay')
                ? t('shipment.offers.awaitingPayment')
                : t('shipment.offers.count', { count: row.offerCount })}
            </AppText>
            {row.offerCount > 1 && (
              <AppText variant="small" color="muted">
                {t('shipment.offers.order')}
              </AppText>
            )}
          </Row>
        );
      case 'open':
        // The key stops a recycled row from showing another offer's busy state.
        return (
          <OfferCard
            key={row.offer.id}
            offer={row.offer}
            otherOfferCount={shipment.pendingOfferCount - 1}
          />
        );
      case 'accept_hint':
        return (
          <AppText variant="small" color="muted" align="center">
            {t('shipment.offers.acceptHint')}
          </AppText>
        );
      case 'ended_heading':
        return <GroupHeading title={t('shipment.offers.ended')} />;
      case 'ended':
        return <EndedOfferCard offer={row.offer} />;
    }
  }

  return (
    <PagedList
      query={{ ...query, refetch: () => Promise.all([query.refetch(), onRefresh()]) }}
      items={offers && buildOfferRows(offers)}
      getItemKey={(row) => ('offer' in row ? row.offer.id : row.type)}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      emptyState={null}
      header={<ListingCard shipment={shipment} />}
    />
  );
}

/** Opens the parcel as drivers see it. */
function ListingCard({ shipment }: { shipment: Shipment }): ReactNode {
  const navigation = useNavigation();
  const { formatDateRange, formatEuros } = useFormatters();
  const separator = useIsNarrowScreen() ? '\n' : ' · ';
  const route = formatRoute(shipment.pickupTown, shipment.dropTown);
  const dates = formatDateRange(shipment.windowStart, shipment.windowEnd);
  return (
    <Card
      padding="md"
      onPress={() => navigation.navigate('ParcelDetail', { parcelId: shipment.id })}
    >
      <ParcelLine parcel={shipment} detail={[route, dates].join(separator)}>
        <AppText variant="subheading" weight="bold" color="accent" isTabular>
          {formatEuros(shipment.suggestedPriceCents)}
        </AppText>
      </ParcelLine>
    </Card>
  );
}
