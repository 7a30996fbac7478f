import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Column, Row } from '@/components/Stack';
import { useSearch } from '@/contexts/SearchContext';
import type { Route } from '@/domain/search';
import { useTranslation } from '@/hooks/useTranslation';
import { useOpenFillTrip } from '../trips/useOpenFillTrip';

export function FillTripCard({ route }: { route: Route }): ReactNode {
  const t = useTranslation();
  const openFillTrip = useOpenFillTrip();
  const { date } = useSearch().search;
  return (
    <Card padding="md" onPress={() => openFillTrip(route, date)}>
      <Row gap="md">
        <IconDisc icon="layers" size={36} />
        <Column grow>
          <AppText variant="label">{t('search.fillTrip')}</AppText>
          <AppText variant="caption" color="muted">
            {t('search.fillTripHint')}
          </AppText>
        </Column>
        <Icon name="chevron-right" size={18} color="accent" />
      </Row>
    </Card>
  );
}
