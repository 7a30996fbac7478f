import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { listDefaultVehiclesOptions } from '@api/@tanstack/react-query.gen';
import { updateVehicle } from '@api/sdk.gen';
import type { VehicleForm } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { useToast } from '@/contexts/ToastContext';
import { useAccount } from '@/hooks/useAccount';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSeenValue } from '@/hooks/useSeenValue';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useVehicleForm } from './useVehicleForm';
import { VehicleConflictNotice } from './VehicleConflictNotice';
import { VehicleFields } from './VehicleFields';
import { VehicleIdentityFields } from './VehicleIdentityFields';

export function VehicleScreen({ navigation }: ScreenProps<'Vehicle'>): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const { vehicle: savedVehicle } = useAccount();
  const isOnline = useIsOnline();
  const defaultsQuery = useQuery({
    ...listDefaultVehiclesOptions(),
    placeholderData:
      savedVehicle && !isOnline ? { items: [savedVehicle], nextCursor: null } : undefined,
  });
  const form = useVehicleForm();
  const markSaved = useUnsavedChangesGuard(useFormState({ control: form.control }).isDirty);

  const showFormError = useFormErrorHandler(form);
  const updateVehicleMutation = useApiMutation({
    changes: ['account', 'parcel', 'search'],
    mutationFn: (body: VehicleForm) => updateVehicle({ body }),
    onSuccess: (_, { vehicle }) => {
      markSaved();
      showToast({
        tone: 'success',
        title: t(vehicle ? 'account.vehicle.saved' : 'account.profile.saved'),
      });
    },
    navigateOnSuccess: () => navigation.goBack(),
    onError: (error) => getErrorBody(error)?.code !== 'conflict' && showFormError(error),
  });
  const { initial, seen } = useSeenValue(savedVehicle, updateVehicleMutation.error);
  const submitForm = form.handleSubmit(({ vehicle }) =>
    updateVehicleMutation.mutate({ vehicle, expectedVehicle: seen }),
  );

  return (
    <Screen isForm header={<ScreenHeader title={t('account.menu.vehicle')} />}>
      <QueryView query={defaultsQuery}>
        {({ items }) => (
          <ScreenBody
            gap="lg"
            footer={
              <>
                {seen !== initial && <VehicleConflictNotice before={initial} after={seen} />}
                <Button
                  label={t('common.save')}
                  isBusy={updateVehicleMutation.isPending}
                  onPress={submitForm}
                />
              </>
            }
          >
            <AppText color="muted">{t('account.vehicle.introduction')}</AppText>
            <VehicleFields form={form} defaultVehicles={items} />
            <VehicleIdentityFields form={form} />
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
