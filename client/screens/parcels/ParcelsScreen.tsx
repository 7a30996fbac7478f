import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { TabHeader } from '@/components/ScreenHeader';
import type { TabRoutes } from '@/constants/routes';
import { RoleContext } from '@/contexts/role-context';
import { useTranslation } from '@/hooks/useTranslation';
import { DeliveriesView } from '../deliveries/DeliveriesView';
import { FindView } from '../search/FindView';
import { ShipmentsView } from '../shipments/ShipmentsView';
import { ViewTabs } from './ViewTabs';

const VIEW_COMPONENTS = { find: FindView, shipments: ShipmentsView, deliveries: DeliveriesView };

export function ParcelsScreen({
  route,
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Parcels'>): ReactNode {
  const t = useTranslation();
  const rootNavigation = useNavigation();
  const view = route.params?.view ?? 'find';
  const CurrentView = VIEW_COMPONENTS[view];
  const sendButton = (
    <Button
      isCompact
      tone="sender"
      icon="plus"
      label={t('common.sendParcel')}
      onPress={() => rootNavigation.navigate('PostParcel')}
    />
  );
  return (
    <RoleContext value={view === 'shipments' ? 'sender' : 'driver'}>
      <Screen
        offlineHint={t('common.offline.cached')}
        header={
          <>
            <TabHeader title={t('common.tabs.Parcels')} action={sendButton} />
            <ViewTabs
              selectedView={view}
              onSelect={(nextView) => navigation.setParams({ view: nextView })}
            />
          </>
        }
      >
        <CurrentView />
      </Screen>
    </RoleContext>
  );
}
