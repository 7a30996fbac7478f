import { type ReactNode, useState } from 'react';

import { CodeVerificationSchema } from '@api/schemas.gen';
import { verifySignInCode } from '@api/sdk.gen';
import { describeError, getErrorBody } from '@/api/errors';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { CodeInput } from '@/components/form/CodeInput';
import { Headline } from '@/components/Headings';
import { IconDisc } from '@/components/IconDisc';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import type { ScreenProps } from '@/constants/routes';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useSessionContext } from '@/contexts/SessionContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { ResendCodeButton } from './ResendCodeButton';

const CODE_LENGTH = CodeVerificationSchema.properties.code.maxLength;

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const t = useTranslation();
  const { email } = route.params;
  const { locale } = usePreferences();
  const { store } = useSessionContext();
  const [typedCode, setTypedCode] = useState('');
  const verifyMutation = useApiMutation({
    changes: [],
    retry: false,
    mutationFn: async (code: string) =>
      store.signIn((await verifySignInCode({ body: { email, code, locale } })).data),
    onError: (error) => getErrorBody(error) && setTypedCode(''),
  });
  const remainingAttemptCount = getErrorBody(verifyMutation.error)?.remainingAttemptCount;

  function changeCode(code: string): void {
    setTypedCode(code);
    if (code.length === CODE_LENGTH && !verifyMutation.isPending) {
      verifyMutation.mutate(code);
    }
  }

  return (
    <Screen isForm header={<ScreenHeader title={t('common.appName')} />}>
      <ScreenBody
        gap="xl"
        footer={
          <Button
            label={t('signIn.submit')}
            disabled={typedCode.length < CODE_LENGTH}
            isBusy={verifyMutation.isPending}
            onPress={() => verifyMutation.mutate(typedCode)}
          />
        }
      >
        <IconDisc icon="mail" size={56} />
        <Headline title={t('signIn.codeTitle')} message={t('signIn.codeSentTo', { email })} />
        <CodeInput
          label={t('signIn.code')}
          length={CODE_LENGTH}
          value={typedCode}
          onChange={changeCode}
          autoComplete="one-time-code"
          autoFocus
        />
        {verifyMutation.error && (
          <Notice
            tone="error"
            icon="alert-circle"
            title={describeError(verifyMutation.error, t)}
            message={
              remainingAttemptCount === undefined
                ? undefined
                : t('common.triesLeft', { count: remainingAttemptCount })
            }
          />
        )}
        <Column>
          <AppText variant="small" color="muted" align="center">
            {t('signIn.spamHint')}
          </AppText>
          <ResendCodeButton email={email} onSent={verifyMutation.reset} />
        </Column>
      </ScreenBody>
    </Screen>
  );
}
