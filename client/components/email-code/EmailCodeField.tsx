import type { ReactNode } from 'react';

import { describeWriteError, getErrorBody } from '@/api/errors';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from '../AppText';
import { CodeInput } from '../form/CodeInput';
import { Notice } from '../Notice';
import { Column } from '../Stack';
import { ResendCodeButton } from './ResendCodeButton';
import { type CodeEntry, EMAIL_CODE_LENGTH } from './useCodeEntry';

interface EmailCodeFieldProps {
  label: string;
  entry: CodeEntry;
  requestCode: (clientId: string) => Promise<unknown>;
}

/** The input of an e-mailed code, with its error and the way to get another. */
export function EmailCodeField({ label, entry, requestCode }: EmailCodeFieldProps): ReactNode {
  const t = useTranslation();
  const remainingAttemptCount = getErrorBody(entry.error)?.remainingAttemptCount;
  return (
    <>
      <CodeInput
        label={label}
        length={EMAIL_CODE_LENGTH}
        value={entry.code}
        onChange={entry.changeCode}
        autoComplete="one-time-code"
      />
      {entry.error && (
        <Notice
          tone="error"
          icon="alert-circle"
          title={describeWriteError(entry.error, t)}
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
        <ResendCodeButton requestCode={requestCode} onSent={entry.clearError} />
      </Column>
    </>
  );
}
