import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column, Row } from '@/components/Stack';
import { useTranslation } from '@/hooks/useTranslation';

const DATA_SOURCES = [
  { id: 'towns', icon: 'map', url: 'https://github.com/etalab/decoupage-administratif' },
  { id: 'positions', icon: 'map-pin', url: 'https://www.geonames.org' },
  { id: 'streets', icon: 'navigation', url: 'https://adresse.data.gouv.fr' },
] as const;

export function CreditsScreen(): ReactNode {
  const t = useTranslation();
  return (
    <Screen header={<ScreenHeader title={t('account.menu.credits')} />}>
      <ScreenBody>
        <AppText color="muted">{t('account.credits.introduction')}</AppText>
        {DATA_SOURCES.map(({ id, icon, url }) => (
          <Card key={id} onPress={() => openURL(url)}>
            <Row gap="md" align="flex-start">
              <IconDisc icon={icon} />
              <Column grow gap="sm" align="flex-start">
                <Column>
                  <AppText variant="subheading">{t(`account.credits.${id}.title`)}</AppText>
                  <AppText variant="small" color="muted">
                    {t(`account.credits.${id}.source`)}
                  </AppText>
                </Column>
                <Badge label={t(`account.credits.${id}.licence`)} />
              </Column>
              <Icon name="external-link" size={18} color="muted" />
            </Row>
          </Card>
        ))}
        <AppText variant="small" color="muted">
          {t('account.credits.others')}
        </AppText>
      </ScreenBody>
    </Screen>
  );
}
