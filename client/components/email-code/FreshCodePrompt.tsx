import { type ReactNode, useEffect } from 'react';

import { requestFreshCode, verifyFreshCode } from '@api/sdk.gen';
import { describeWriteError, isFreshCodeRequired } from '@/api/errors';
import { useAccount } from '@/hooks/useAccount';
import { type ApiMutation, useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Spinner } from '../Spinner';
import { EmailCodeField } from './EmailCodeField';
import { useCodeEntry } from './useCodeEntry';

/** When the API refuses `mutation` for lack of a fresh code, asks for one and sends it again. */
export function FreshCodePrompt<Data, Variables>({
  mutation,
}: {
  mutation: ApiMutation<Data, Variables>;
}): ReactNode {
  const t = useTranslation();
  if (!mutation.isError || !isFreshCodeRequired(mutation.error)) {
    return null;
  }
  const { mutate, variables, reset } = mutation;
  return (
    <Sheet
      title={t('account.freshCode.title')}
      subtitle={t('account.freshCode.reason')}
      onClose={reset}
    >
      <FreshCodeForm onVerified={() => mutate(variables)} />
    </Sheet>
  );
}

function FreshCodeForm({ onVerified }: { onVerified: () => void }): ReactNode {
  const t = useTranslation();
  const { email } = useAccount();
  const requestCode = (): Promise<unknown> => requestFreshCode();
  const {
    mutate: sendFirstCode,
    error,
    isSuccess: isSent,
  } = useApiMutation({ changes: [], mutationFn: requestCode, onError: () => undefined });
  const entry = useCodeEntry({
    changes: [],
    mutationFn: (code) => verifyFreshCode({ body: { code } }),
    onSuccess: onVerified,
  });
  useEffect(() => sendFirstCode(), [sendFirstCode]);

  if (error) {
    return (
      <Notice
        tone="error"
        icon="alert-circle"
        message={describeWriteError(error, t)}
        action={{ label: t('common.retry'), onPress: sendFirstCode }}
      />
    );
  }
  if (!isSent) {
    return <Spinner />;
  }
  return (
    <>
      <AppText>{t('signIn.codeSentTo', { email: email ?? '' })}</AppText>
      <EmailCodeField label={t('account.freshCode.code')} entry={entry} requestCode={requestCode} />
      <Button label={t('account.freshCode.confirm')} {...entry.submitButtonProps} />
    </>
  );
}
