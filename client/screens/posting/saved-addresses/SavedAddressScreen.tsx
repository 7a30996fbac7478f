import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { listSavedAddressesOptions } from '@api/@tanstack/react-query.gen';
import { Button } from '@/components/Button';
import { ConflictNotice } from '@/components/ConflictNotice';
import { TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { useTranslation } from '@/hooks/useTranslation';
import { DoorHoursField } from '../stops/DoorHoursField';
import { StopFields } from '../stops/StopFields';
import { StopPlaceField } from '../stops/StopPlaceField';
import { useAddressForm } from './useAddressForm';

/** Opens from the list, whose query is therefore loaded. */
export function SavedAddressScreen({ route }: ScreenProps<'SavedAddress'>): ReactNode {
  const t = useTranslation();
  const addresses = useQuery(listSavedAddressesOptions()).data?.items;
  const address = addresses?.find(({ id }) => id === route.params?.addressId);
  const { form, conflictChanges, submitForm, confirmDeletion, isBusy } = useAddressForm(address);

  const header = (
    <ScreenHeader
      title={t(route.params ? 'savedAddresses.edit' : 'savedAddresses.new')}
      action={
        address && (
          <IconButton
            icon="trash-2"
            label={t('savedAddresses.delete')}
            disabled={isBusy}
            onPress={confirmDeletion}
          />
        )
      }
    />
  );
  return (
    <Screen isForm header={header}>
      <ScreenBody
        gap="lg"
        footer={
          <>
            {conflictChanges && (
              <ConflictNotice title={t('savedAddresses.conflict')} changes={conflictChanges} />
            )}
            <Button label={t('common.save')} isBusy={isBusy} onPress={submitForm} />
          </>
        }
      >
        <TextField
          control={form.control}
          name="name"
          label={t('savedAddresses.name')}
          placeholder={t('savedAddresses.namePlaceholder')}
          isOptional
          returnKeyType="done"
        />
        <FormProvider {...form}>
          <StopPlaceField path="stop" label={t('savedAddresses.address')} />
          <StopFields path="stop" />
          <DoorHoursField path="stop" />
        </FormProvider>
      </ScreenBody>
    </Screen>
  );
}
