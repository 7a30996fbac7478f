import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { GradientCard } from '@/components/GradientCard';
import { IconDisc } from '@/components/IconDisc';
import { Column, Row } from '@/components/Stack';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

export function Co2Card({ savedKg }: { savedKg: number }): ReactNode {
  const t = useTranslation();
  const { formatQuantity } = useFormatters();
  return (
    <GradientCard>
      <Row gap="md">
        <Column grow>
          <AppText variant="label" color="onSolid">
            {t('shipment.co2.title')}
          </AppText>
          <AppText variant="amount" color="onSolid">
            {formatQuantity(savedKg, 'kg')}
          </AppText>
        </Column>
        <IconDisc icon="wind" size={56} />
      </Row>
      <AppText variant="small" color="onSolid">
        {t('shipment.co2.message')}
      </AppText>
    </GradientCard>
  );
}
