import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { listAlertsOptions } from '@api/@tanstack/react-query.gen';
import type { Alert } from '@api/types.gen';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { RouteFields } from '@/components/route/RouteFields';
import { useRouteForm } from '@/components/route/useRouteForm';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { type Route, toRoute } from '@/domain/search';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { CorridorPreview } from './CorridorPreview';
import { useSaveAlert } from './useSaveAlert';
import { WeekdaysField } from './WeekdaysField';

export function AlertFormScreen({ route }: ScreenProps<'AlertForm'>): ReactNode {
  const t = useTranslation();
  const alertId = route.params?.alertId;
  const query = useQuery({ ...listAlertsOptions(), enabled: alertId !== undefined });
  return (
    <Screen isForm header={<ScreenHeader title={t(alertId ? 'alerts.edit' : 'alerts.new')} />}>
      {alertId ? (
        <QueryView query={query}>
          {({ items }) => <AlertFormBody editedAlert={items.find(({ id }) => id === alertId)} />}
        </QueryView>
      ) : (
        <AlertFormBody />
      )}
    </Screen>
  );
}

function AlertFormBody({ editedAlert }: { editedAlert?: Alert }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const form = useRouteForm(editedAlert && toRoute(editedAlert));
  const markSaved = useUnsavedChangesGuard(useFormState({ control: form.control }).isDirty);
  const saveAlertMutation = useSaveAlert(editedAlert);

  function saveAlert(route: Route): void {
    saveAlertMutation.mutate(route, {
      onSuccess: () => {
        markSaved();
        navigation.goBack();
      },
    });
  }

  return (
    <ScreenBody
      gap="lg"
      footer={
        <Button
          label={t('alerts.save')}
          isBusy={saveAlertMutation.isPending}
          onPress={form.handleSubmit(saveAlert)}
        />
      }
    >
      <RouteFields form={form} />
      <CorridorPreview form={form} />
      <WeekdaysField form={form} />
    </ScreenBody>
  );
}
