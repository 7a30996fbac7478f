import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Column, Row } from '@/components/Stack';
import { useSearch } from '@/contexts/SearchContext';
import type { Route } from '@/domain/search';
import { useTranslation } from '@/hooks/useTranslation';

export function FillTripCard({
  route: { origin, stops, destination },
}: {
  route: Route;
}): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { date } = useSearch().search;
  return (
    <Card
      padding="md"
      onPress={() => navigation.navigate('FillTrip', { origin, stops, destination, date })}
    >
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
