import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { requestSignInCode } from '@api/sdk.gen';
import type { CodeRequest } from '@api/types.gen';
import { describeWriteError, getErrorBody } from '@/api/errors';
import { Button } from '@/components/Button';
import { EmailField } from '@/components/email-code/EmailField';
import { Notice } from '@/components/Notice';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import type { ScreenProps } from '@/constants/routes';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useSessionContext } from '@/contexts/SessionContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { TermsNotice } from './TermsNotice';
import { WelcomeHero } from './WelcomeHero';

/** Keeps the error and the button, both under the field, above the keyboard. */
const KEYBOARD_CLEARANCE = 140;

export function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>): ReactNode {
  const t = useTranslation();
  const { card, page, isDark } = useTheme();
  const { locale } = usePreferences();
  const { state } = useSessionContext();
  const bottomInset = useBottomInset();
  const isFocused = useIsFocused();
  const form = useForm({ defaultValues: { email: '' } });
  const typedEmail = useWatch({ control: form.control, name: 'email' }).trim();

  const requestCodeMutation = useApiMutation({
    changes: [],
    mutationFn: (body: CodeRequest) => requestSignInCode({ body }),
    onSuccess: (_, { email }) => navigation.navigate('SignInCode', { email, isJustSent: true }),
    onError: (error) => {
      const message = getErrorBody(error)?.fieldErrors
        ? t('fieldErrors.invalid_email')
        : describeWriteError(error, t);
      form.setError('email', { message });
    },
  });
  const submitEmail = form.handleSubmit(({ email }) =>
    requestCodeMutation.mutate({ email: email.trim(), locale, clientId: randomUUID() }),
  );
  const mayHaveCode =
    getErrorBody(requestCodeMutation.error)?.code === 'rate_limited' &&
    requestCodeMutation.variables?.email === typedEmail;

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      bounces={false}
      style={{ backgroundColor: isDark ? page : card }}
      contentContainerStyle={styles.content}
    >
      {isFocused && <StatusBar style="light" />}
      <WelcomeHero />
      <Column gap="md" style={[styles.form, { paddingBottom: bottomInset + SPACING.xs }]}>
        {state.status === 'signedOut' && state.hasExpired && (
          <Notice tone="warning" icon="log-out" message={t('errors.unauthenticated')} />
        )}
        {state.status === 'signedOut' && state.isAccountDeleted && (
          <Notice tone="success" icon="check-circle" message={t('account.deletion.done')} />
        )}
        <EmailField
          control={form.control}
          label={t('signIn.email')}
          hint={t('signIn.emailHint')}
          isBusy={requestCodeMutation.isPending}
          onSubmit={submitEmail}
        />
        <Button
          label={t('signIn.requestCode')}
          isBusy={requestCodeMutation.isPending}
          onPress={submitEmail}
        />
        {mayHaveCode && (
          <Button
            variant="text"
            isCompact
            label={t('signIn.haveCode')}
            onPress={() =>
              navigation.navigate('SignInCode', { email: typedEmail, isJustSent: false })
            }
          />
        )}
        <TermsNotice />
      </Column>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 }, form: { padding: SPACING.xxl } });
