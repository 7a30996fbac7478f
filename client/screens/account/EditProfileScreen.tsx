import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { updateProfile } from '@api/sdk.gen';
import type { ProfileForm } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useToast } from '@/contexts/ToastContext';
import { useAccount } from '@/hooks/useAccount';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { ScreenProps } from '@/navigation/routes';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const { email } = useAccount();
  const { form, photoUpload } = useProfileForm();
  const { isDirty } = useFormState({ control: form.control });
  const markSaved = useUnsavedChangesGuard(isDirty || photoUpload.isPending);

  const profileUpdate = useApiMutation({
    mutationFn: (body: ProfileForm) => updateProfile({ body }),
    onSuccess: () => {
      markSaved();
      showToast({ tone: 'success', title: t('account.profile.saved') });
      navigation.goBack();
    },
    onError: useFormErrorHandler(form),
  });

  return (
    <Screen isForm header={<ScreenHeader title={t('account.menu.profile')} />}>
      <ScreenBody
        gap="lg"
        footer={
          <Button
            label={t('common.save')}
            isBusy={profileUpdate.isPending}
            disabled={photoUpload.isPending}
            onPress={form.handleSubmit((profile) => profileUpdate.mutate(profile))}
          />
        }
      >
        <ProfileFields form={form} photoUpload={photoUpload} />
        <Field label={t('signIn.email')} hint={t('account.profile.emailHint')}>
          <AppText>{email}</AppText>
        </Field>
      </ScreenBody>
    </Screen>
  );
}
