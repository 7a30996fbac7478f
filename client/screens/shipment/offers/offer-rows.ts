import type { Offer } from '@api/types.gen';

export type OfferRow<Item> =
  | { type: 'open' | 'ended'; offer: Item }
  | { type: 'open_heading'; offerCount: number }
  | { type: 'no_open_offer' | 'accept_hint' | 'ended_heading' };

/** Lists the open offers, lowest price first, then the ended ones in the order given. */
export function buildOfferRows<Item extends Pick<Offer, 'status' | 'priceCents'>>(
  offers: Item[],
): OfferRow<Item>[] {
  const isOpen = ({ status }: Item): boolean => status === 'pending' || status === 'accepted';
  const openOffers = offers
    .filter(isOpen)
    .sort((first, second) => first.priceCents - second.priceCents);
  const endedOffers = offers.filter((offer) => !isOpen(offer));

  const rows: OfferRow<Item>[] = [
    openOffers.length > 0
      ? { type: 'open_heading', offerCount: openOffers.length }
      : { type: 'no_open_offer' },
    ...openOffers.map((offer) => ({ type: 'open' as const, offer })),
  ];
  if (openOffers.length > 1) {
    rows.push({ type: 'accept_hint' });
  }
  if (endedOffers.length > 0) {
    rows.push(
      { type: 'ended_heading' },
      ...endedOffers.map((offer) => ({ type: 'ended' as const, offer })),
    );
  }
  return rows;
}
