import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getRouteSheetOptions } from '@api/@tanstack/react-query.gen';
import type { RouteSheet } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ParcelRouteMap } from '@/components/parcel/ParcelRouteMap';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Row } from '@/components/Stack';
import type { ScreenProps } from '@/constants/routes';
import { getNextHandoverAction, HANDOVER_ACTIONS } from '@/domain/handover-progress';
import { useTranslation } from '@/hooks/useTranslation';
import { EntryNotice } from './EntryNotice';
import { ItemCard } from './ItemCard';
import { OutcomeSummary } from './OutcomeSummary';
import { RouteSheetMenu } from './RouteSheetMenu';
import { ScheduleNotice } from './ScheduleNotice';
import { SenderCard } from './SenderCard';
import { StopCard } from './StopCard';
import { useParcelEntries } from './useParcelEntries';

export function RouteSheetScreen({ route }: ScreenProps<'RouteSheet'>): ReactNode {
  const t = useTranslation();
  const query = useQuery(getRouteSheetOptions({ path: { parcelId: route.params.parcelId } }));
  return (
    <Screen
      offlineHint={t('handover.sheet.offlineHint')}
      header={
        <ScreenHeader
          title={t('handover.sheet.title')}
          subtitle={query.data?.reference}
          action={query.data && <RouteSheetMenu sheet={query.data} />}
        />
      }
    >
      <QueryView query={query}>
        {(sheet) => <RouteSheetBody key={sheet.id} sheet={sheet} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

interface RouteSheetBodyProps {
  sheet: RouteSheet;
  onRefresh: () => Promise<unknown>;
}

function RouteSheetBody({ sheet, onRefresh }: RouteSheetBodyProps): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const parcelId = sheet.id;
  const entries = useParcelEntries(parcelId);
  const nextAction = getNextHandoverAction(sheet, entries);
  const footer = nextAction ? (
    <Button
      label={t(`handover.${nextAction}.submit`)}
      onPress={() => navigation.navigate('CodeEntry', { parcelId, action: nextAction })}
    />
  ) : (
    sheet.allowedActions.includes('review') && (
      <Button
        icon="star"
        label={t('handover.sheet.review')}
        onPress={() => navigation.navigate('Review', { parcelId })}
      />
    )
  );

  return (
    <ScreenBody footer={footer} onRefresh={onRefresh}>
      <EntryNotice sheet={sheet} entries={entries} />
      <ScheduleNotice sheet={sheet} />
      <OutcomeSummary sheet={sheet} />
      <ItemCard sheet={sheet} />
      {HANDOVER_ACTIONS.map((action) => (
        <Fragment key={action}>
          <StopCard
            sheet={sheet}
            action={action}
            entry={entries[action]}
            isNext={action === nextAction}
          />
          {/* Below the next stop, so that its buttons stay on the first screen. */}
          {action === nextAction && <RouteSheetMap sheet={sheet} />}
        </Fragment>
      ))}
      <SenderCard sheet={sheet} />
      {nextAction && (
        <Row gap="sm" justify="center">
          <Icon name="check-circle" size={16} color="success" />
          <AppText variant="small" color="muted">
            {t('handover.sheet.availableOffline')}
          </AppText>
        </Row>
      )}
    </ScreenBody>
  );
}

function RouteSheetMap({ sheet }: { sheet: RouteSheet }): ReactNode {
  const { access } = sheet;
  return (
    access && (
      <Card style={styles.map}>
        <ParcelRouteMap
          parcel={{ ...sheet, pickupPosition: access.pickup, dropPosition: access.drop }}
        />
      </Card>
    )
  );
}

const styles = StyleSheet.create({ map: { padding: 0, overflow: 'hidden' } });
