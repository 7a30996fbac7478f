import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import type { SavedCard } from '@api/types.gen';
import { useTranslation } from '@/hooks/useTranslation';
import { type CardForm, createCardSchema, EMPTY_CARD_VALUES } from './card-form';

export interface PaymentMethod {
  savedCards: SavedCard[];
  /** Undefined when the sender pays with the card in `form`. */
  selectedCard: SavedCard | undefined;
  /** Null selects the form. */
  selectCard: (cardId: string | null) => void;
  form: CardForm;
  saveCard: boolean;
  setSaveCard: (saveCard: boolean) => void;
}

/** The card to pay with: by default the newest saved one that has not expired. */
export function usePaymentMethod(savedCards: SavedCard[]): PaymentMethod {
  const t = useTranslation();
  const [selectedId, selectCard] = useState<string | null>();
  const [saveCard, setSaveCard] = useState(false);
  const form = useForm({
    resolver: zodResolver(createCardSchema(t)),
    defaultValues: EMPTY_CARD_VALUES,
    mode: 'onTouched',
  });
  const selectedCard = savedCards.find(
    ({ id, isExpired }) => !isExpired && (selectedId === undefined || id === selectedId),
  );
  return { savedCards, selectedCard, selectCard, form, saveCard, setSaveCard };
}
