import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';

import { updateProfile } from '@api/sdk.gen';
import type { ProfileForm } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Row } from '@/components/Stack';
import type { ScreenProps } from '@/constants/routes';
import { useToast } from '@/contexts/ToastContext';
import { useAccount } from '@/hooks/useAccount';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useSeenValue } from '@/hooks/useSeenValue';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { ProfileConflictNotice } from './ProfileConflictNotice';
import { ProfileFields } from './ProfileFields';
import { useProfileForm } from './useProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const account = useAccount();
  const { form, uploadPhotoMutation } = useProfileForm();
  const { isDirty } = useFormState({ control: form.control });
  const markSaved = useUnsavedChangesGuard(isDirty || uploadPhotoMutation.isPending);
  const showFormError = useFormErrorHandler(form);

  const updateProfileMutation = useApiMutation({
    changes: ['account'],
    mutationFn: (body: ProfileForm) => updateProfile({ body }),
    onSuccess: () => {
      markSaved();
      showToast({ tone: 'success', title: t('account.profile.saved') });
    },
    navigateOnSuccess: () => navigation.goBack(),
    onError: (error) => getErrorBody(error)?.code !== 'conflict' && showFormError(error),
  });
  const { initial, seen } = useSeenValue(account, updateProfileMutation.error);
  const submitForm = form.handleSubmit((profile) =>
    updateProfileMutation.mutate({ ...profile, expectedVersion: seen.profileVersion }),
  );

  return (
    <Screen isForm header={<ScreenHeader title={t('account.menu.profile')} />}>
      <ScreenBody
        gap="lg"
        footer={
          <>
            {seen !== initial && <ProfileConflictNotice before={initial} after={seen} />}
            <Button
              label={t('common.save')}
              isBusy={updateProfileMutation.isPending}
              disabled={uploadPhotoMutation.isPending}
              onPress={submitForm}
            />
          </>
        }
      >
        <ProfileFields form={form} uploadPhotoMutation={uploadPhotoMutation} />
        <Field label={t('signIn.email')} hint={t('account.profile.emailHint')}>
          <Row gap="sm">
            <AppText grow>{account.email}</AppText>
            <Button
              isCompact
              variant="subtle"
              label={t('account.profile.change')}
              accessibilityLabel={t('account.profile.changeEmail')}
              onPress={() => navigation.navigate('ChangeEmail')}
            />
          </Row>
        </Field>
      </ScreenBody>
    </Screen>
  );
}
