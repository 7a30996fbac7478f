import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { SwitchRow } from '@/components/form/SwitchRow';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { WrappingCell } from '@/components/WrappingCell';
import { SPACING } from '@/constants/layout';
import { formatCardName } from '@/domain/saved-card';
import { useTranslation } from '@/hooks/useTranslation';
import { extractDigits, formatCardNumber, formatExpiry } from './card-form';
import type { PaymentMethod } from './usePaymentMethod';

export function CardFields({ method }: { method: PaymentMethod }): ReactNode {
  const t = useTranslation();
  const { form, savedCards, saveCard, setSaveCard } = method;
  // With a usable card, the form appears only at the sender's request.
  const isRequested = savedCards.some((card) => !card.isExpired);
  const [newestCard] = savedCards;
  return (
    <Card gap="sm" style={{ paddingBottom: SPACING.xs }}>
      {newestCard && !isRequested && (
        <Notice
          tone="warning"
          icon="credit-card"
          message={t('checkout.cards.hasExpired', { name: formatCardName(newestCard) })}
        />
      )}
      <TextField
        control={form.control}
        name="number"
        label={t('checkout.card.number')}
        icon="credit-card"
        autoFocus={isRequested}
        formatText={formatCardNumber}
        inputMode="numeric"
        autoComplete="cc-number"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('expiry')}
      />
      <Row wrap gap="md" align="flex-start">
        <WrappingCell minWidth={110}>
          <TextField
            control={form.control}
            name="expiry"
            label={t('checkout.card.expiry')}
            placeholder={t('checkout.card.expiryPlaceholder')}
            formatText={formatExpiry}
            inputMode="numeric"
            autoComplete="cc-exp"
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus('securityCode')}
          />
        </WrappingCell>
        <WrappingCell minWidth={110}>
          <TextField
            control={form.control}
            name="securityCode"
            label={t('checkout.card.securityCode')}
            formatText={extractDigits}
            maxLength={4}
            secureTextEntry
            inputMode="numeric"
            autoComplete="cc-csc"
            returnKeyType="done"
          />
        </WrappingCell>
      </Row>
      <SwitchRow label={t('checkout.cards.save')} value={saveCard} onChange={setSaveCard} />
    </Card>
  );
}
