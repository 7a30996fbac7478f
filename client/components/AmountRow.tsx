import type { ReactNode } from 'react';

import { useFormatters } from '@/hooks/useFormatters';
import { AppText } from './AppText';
import { Row } from './Stack';

interface AmountRowProps {
  label: string;
  cents: number;
  isTotal?: boolean;
}

/** One line of a breakdown. */
export function AmountRow({ label, cents, isTotal }: AmountRowProps): ReactNode {
  const amount = useFormatters().formatExactEuros(cents);
  return (
    <Row
      wrap={isTotal}
      gap="md"
      justify="space-between"
      accessible
      aria-label={`${label}: ${amount}`}
    >
      <AppText
        grow={!isTotal}
        variant={isTotal ? 'subheading' : 'body'}
        color={isTotal ? 'text' : 'muted'}
      >
        {label}
      </AppText>
      <AppText isTabular variant={isTotal ? 'heading' : 'body'} color={isTotal ? 'accent' : 'text'}>
        {amount}
      </AppText>
    </Row>
  );
}
