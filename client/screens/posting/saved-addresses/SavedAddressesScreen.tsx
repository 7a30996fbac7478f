import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listSavedAddressesOptions } from '@api/@tanstack/react-query.gen';
import type { SavedAddress } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column, Row } from '@/components/Stack';
import { formatDoorHours } from '@/domain/door-hours';
import { useTranslation } from '@/hooks/useTranslation';

export function SavedAddressesScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const query = useQuery(listSavedAddressesOptions());
  const addButton = (
    <Button
      icon="plus"
      label={t('savedAddresses.add')}
      onPress={() => navigation.navigate('SavedAddress')}
    />
  );
  return (
    <Screen
      header={<ScreenHeader title={t('savedAddresses.title')} />}
      offlineHint={t('common.offline.cached')}
    >
      <QueryView query={query}>
        {({ items }) => (
          <ScreenBody footer={addButton} onRefresh={query.refetch}>
            {items.map((address) => (
              <AddressCard key={address.id} address={address} />
            ))}
            {items.length === 0 && (
              <EmptyState
                illustration="addresses"
                title={t('savedAddresses.empty')}
                message={t('savedAddresses.emptyHint')}
              />
            )}
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}

function AddressCard({ address: { id, name, stop } }: { address: SavedAddress }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <Card padding="md" onPress={() => navigation.navigate('SavedAddress', { addressId: id })}>
      <Row gap="md">
        <IconDisc icon="bookmark" />
        <Column grow>
          <AppText variant="subheading">{name ?? stop.addressLine}</AppText>
          <AppText variant="small" weight="medium">
            {name ? `${stop.addressLine}, ${stop.townName}` : stop.townName}
          </AppText>
          <AppText variant="small" color="muted">
            {[formatDoorHours(stop.hours, t), stop.contactName].filter(Boolean).join(' · ')}
          </AppText>
        </Column>
        <Icon name="chevron-right" size={18} color="muted" />
      </Row>
    </Card>
  );
}
