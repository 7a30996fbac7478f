import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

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
import type { Route } from '@/domain/search';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { createReturnRoute, toRoute } from './alert-route';
import { AlertSwitches } from './AlertSwitches';
import { CorridorPreview } from './CorridorPreview';
import { DrivingDaysFields } from './DrivingDaysFields';
import { type AlertOptions, useSaveAlert } from './useSaveAlert';

export function AlertFormScreen({ route }: ScreenProps<'AlertForm'>): ReactNode {
  const t = useTranslation();
  const alertId = route.params?.alertId;
  const isReturnTrip = route.params?.isReturnTrip;
  const query = useQuery({ ...listAlertsOptions(), enabled: alertId !== undefined });
  return (
    <Screen
      isForm
      header={<ScreenHeader title={t(alertId && !isReturnTrip ? 'alerts.edit' : 'alerts.new')} />}
    >
      {alertId ? (
        <QueryView query={query}>
          {({ items }) => (
            <AlertFormBody
              sourceAlert={items.find(({ id }) => id === alertId)}
              isReturnTrip={isReturnTrip}
            />
          )}
        </QueryView>
      ) : (
        <AlertFormBody />
      )}
    </Screen>
  );
}

interface AlertFormBodyProps {
  /** The alert to edit or, with `isReturnTrip`, the one whose return trip to add. */
  sourceAlert?: Alert;
  isReturnTrip?: boolean;
}

function AlertFormBody({ sourceAlert, isReturnTrip }: AlertFormBodyProps): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const form = useRouteForm(
    sourceAlert && (isReturnTrip ? createReturnRoute(sourceAlert) : toRoute(sourceAlert)),
  );
  const [editedOptions, setEditedOptions] = useState<AlertOptions>();
  const options = editedOptions ?? {
    date: sourceAlert?.date ?? null,
    fitsVehicle: sourceAlert?.fitsVehicle ?? false,
    isVisibleToSenders: sourceAlert?.isVisibleToSenders ?? false,
  };
  const { isDirty } = useFormState({ control: form.control });
  const markSaved = useUnsavedChangesGuard(isDirty || editedOptions !== undefined);
  const saveAlertMutation = useSaveAlert(isReturnTrip ? undefined : sourceAlert);

  function saveAlert(route: Route): void {
    saveAlertMutation.mutate(
      { ...route, ...options },
      {
        onSuccess: () => {
          markSaved();
          navigation.goBack();
        },
      },
    );
  }

  function submitForm(): void {
    // Only the towns can be invalid, and they are at the top.
    void form.handleSubmit(saveAlert, () => scrollViewRef.current?.scrollTo({ y: 0 }))();
  }

  return (
    <ScreenBody
      scrollViewRef={scrollViewRef}
      gap="lg"
      footer={
        <Button
          label={t('alerts.save')}
          isBusy={saveAlertMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <RouteFields form={form} />
      <CorridorPreview form={form} options={options} />
      <DrivingDaysFields
        form={form}
        date={options.date}
        onDateChange={(date) => setEditedOptions({ ...options, date })}
      />
      <AlertSwitches options={options} onChange={setEditedOptions} />
    </ScreenBody>
  );
}
