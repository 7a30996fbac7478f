import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { changeEmail, requestEmailChange } from '@api/sdk.gen';
import { Button } from '@/components/Button';
import { EmailCodeField } from '@/components/email-code/EmailCodeField';
import { EmailField } from '@/components/email-code/EmailField';
import { FreshCodePrompt } from '@/components/email-code/FreshCodePrompt';
import { useCodeEntry } from '@/components/email-code/useCodeEntry';
import { Headline } from '@/components/Headings';
import { IconDisc } from '@/components/IconDisc';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useToast } from '@/contexts/ToastContext';
import { useAccount } from '@/hooks/useAccount';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useTranslation } from '@/hooks/useTranslation';

export function ChangeEmailScreen(): ReactNode {
  const t = useTranslation();
  const account = useAccount();
  const form = useForm({ defaultValues: { email: '' } });
  const requestCodeMutation = useApiMutation({
    changes: [],
    mutationFn: (email: string) => requestEmailChange({ body: { email } }),
    onError: useFormErrorHandler(form),
  });
  const submitEmail = form.handleSubmit(({ email }) => requestCodeMutation.mutate(email.trim()));

  return (
    <Screen isForm header={<ScreenHeader title={t('account.profile.changeEmail')} />}>
      {requestCodeMutation.isSuccess ? (
        <CodeStep email={requestCodeMutation.variables} onEditEmail={requestCodeMutation.reset} />
      ) : (
        <ScreenBody
          gap="xl"
          footer={
            <Button
              label={t('account.email.requestCode')}
              isBusy={requestCodeMutation.isPending}
              onPress={submitEmail}
            />
          }
        >
          <IconDisc icon="at-sign" size={56} />
          <Headline
            title={t('account.email.heading')}
            message={t('account.email.introduction', { email: account.email ?? '' })}
          />
          <EmailField
            control={form.control}
            label={t('account.email.newEmail')}
            hint={t('account.email.newEmailHint')}
            isBusy={requestCodeMutation.isPending}
            onSubmit={submitEmail}
          />
        </ScreenBody>
      )}
      <FreshCodePrompt mutation={requestCodeMutation} />
    </Screen>
  );
}

function CodeStep({ email, onEditEmail }: { email: string; onEditEmail: () => void }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const entry = useCodeEntry({
    changes: ['account'],
    mutationFn: (code) => changeEmail({ body: { email, code } }),
    onSuccess: () => showToast({ tone: 'success', title: t('account.email.changed') }),
    navigateOnSuccess: () => navigation.goBack(),
  });
  return (
    <ScreenBody
      gap="xl"
      footer={
        <>
          <Button label={t('account.email.confirm')} {...entry.submitButtonProps} />
          <Button
            isCompact
            variant="text"
            label={t('account.email.useAnother')}
            onPress={onEditEmail}
          />
        </>
      }
    >
      <IconDisc icon="mail" size={56} />
      <Headline title={t('signIn.codeTitle')} message={t('signIn.codeSentTo', { email })} />
      <EmailCodeField
        label={t('account.freshCode.code')}
        entry={entry}
        requestCode={() => requestEmailChange({ body: { email } })}
      />
    </ScreenBody>
  );
}
