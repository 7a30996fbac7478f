import { type ReactNode, useState } from 'react';

import { requestSignInCode } from '@api/sdk.gen';
import { Button } from '@/components/Button';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { useTranslation } from '@/hooks/useTranslation';
import { formatCountdown } from '@/lib/formatters';

const RESEND_DELAY_MS = 60_000;

export function ResendCodeButton({
  email,
  onSent,
}: {
  email: string;
  onSent: () => void;
}): ReactNode {
  const t = useTranslation();
  const { locale } = usePreferences();
  const showToast = useToast();
  const [sentAt, setSentAt] = useState(Date.now);
  const remainingSeconds = useRemainingSeconds(sentAt + RESEND_DELAY_MS);
  const requestCodeMutation = useApiMutation({
    changes: [],
    retry: false,
    mutationFn: () => requestSignInCode({ body: { email, locale } }),
    onSuccess: () => {
      setSentAt(Date.now());
      showToast({ tone: 'success', title: t('signIn.resent') });
      onSent();
    },
  });
  return (
    <Button
      variant="text"
      label={
        remainingSeconds > 0
          ? t('signIn.resendIn', { countdown: formatCountdown(remainingSeconds) })
          : t('signIn.resend')
      }
      disabled={remainingSeconds > 0}
      isBusy={requestCodeMutation.isPending}
      onPress={requestCodeMutation.mutate}
    />
  );
}
