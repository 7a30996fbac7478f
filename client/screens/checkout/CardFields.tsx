import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/Stack';
import { WrappingCell } from '@/components/WrappingCell';
import { useTranslation } from '@/hooks/useTranslation';
import { type CardForm, extractDigits, formatCardNumber, formatExpiry } from './card-form';

export function CardFields({ form }: { form: CardForm }): ReactNode {
  const t = useTranslation();
  return (
    <Card>
      <TextField
        control={form.control}
        name="number"
        label={t('checkout.card.number')}
        icon="credit-card"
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
    </Card>
  );
}
