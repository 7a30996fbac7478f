import type { SavedCard } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';

export function formatCardName({ brand, last4 }: SavedCard): string {
  return `${brand} ••••\u00A0${last4}`;
}

export function describeCardExpiry(card: SavedCard, t: Translate): string {
  const month = String(card.expiryMonth).padStart(2, '0');
  const expiry = `${month}/${String(card.expiryYear).slice(-2)}`;
  return t(card.isExpired ? 'checkout.cards.expired' : 'checkout.cards.expires', { expiry });
}
