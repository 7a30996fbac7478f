import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listDefaultVehiclesOptions } from '@api/@tanstack/react-query.gen';
import { updateProfile } from '@api/sdk.gen';
import type { ProfileForm } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Divider } from '@/components/Divider';
import { SectionHeading } from '@/components/Headings';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { TabHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { useAccount } from '@/hooks/useAccount';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useTranslation } from '@/hooks/useTranslation';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';
import { useSignOut } from './useSignOut';
import { useVehicleForm } from './useVehicleForm';
import { VehicleFields } from './VehicleFields';

/** Saving completes the profile, and the root navigator then replaces this screen with Home. */
export function ProfileSetupScreen(): ReactNode {
  const t = useTranslation();
  const { email, profileVersion } = useAccount();
  const signOut = useSignOut();
  const { form, uploadPhotoMutation } = useProfileForm();
  const vehicleForm = useVehicleForm();
  const defaultVehicles = useQuery(listDefaultVehiclesOptions()).data?.items;

  const updateProfileMutation = useApiMutation({
    changes: ['account'],
    mutationFn: (body: ProfileForm) => updateProfile({ body }),
    onError: useFormErrorHandler(form),
  });
  const submitForms = form.handleSubmit((profile) =>
    vehicleForm.handleSubmit(({ vehicle }) =>
      updateProfileMutation.mutate({ ...profile, vehicle, expectedVersion: profileVersion }),
    )(),
  );

  return (
    <Screen isForm header={<TabHeader title={t('account.setup.title')} />}>
      <ScreenBody
        gap="lg"
        footer={
          <Button
            label={t('common.continue')}
            isBusy={updateProfileMutation.isPending}
            disabled={uploadPhotoMutation.isPending}
            onPress={submitForms}
          />
        }
      >
        <AppText color="muted">{t('account.setup.introduction')}</AppText>
        <ProfileFields form={form} uploadPhotoMutation={uploadPhotoMutation} />
        {defaultVehicles && (
          <>
            <Divider />
            <SectionHeading
              title={t('account.setup.vehicle')}
              hint={t('account.setup.vehicleHint')}
            />
            <VehicleFields form={vehicleForm} defaultVehicles={defaultVehicles} />
          </>
        )}
        <Divider />
        <Column>
          <AppText variant="small" color="muted" align="center">
            {t('account.signedInAs', { email: email ?? '' })}
          </AppText>
          <Button isCompact variant="text" label={t('account.signOut.action')} onPress={signOut} />
        </Column>
      </ScreenBody>
    </Screen>
  );
}
