import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';

import { SIZES } from '@/constants/layout';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { useTranslation } from '@/hooks/useTranslation';
import { formatCountdown } from '@/lib/formatters';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column } from '../Stack';

const RESEND_DELAY_MS = 60_000;

export function ResendCodeButton({
  requestCode,
  onSent,
}: {
  requestCode: (clientId: string) => Promise<unknown>;
  onSent: () => void;
}): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const [sentAt, setSentAt] = useState(Date.now);
  const remainingSeconds = useRemainingSeconds(sentAt + RESEND_DELAY_MS);
  const requestCodeMutation = useApiMutation({
    changes: [],
    mutationFn: requestCode,
    onSuccess: () => {
      setSentAt(Date.now());
      showToast({ tone: 'success', title: t('signIn.resent') });
      onSent();
    },
  });
  if (remainingSeconds > 0) {
    return (
      <Column justify="center" style={{ minHeight: SIZES.button }}>
        <AppText color="muted" align="center" isTabular>
          {t('signIn.resendIn', { countdown: formatCountdown(remainingSeconds) })}
        </AppText>
      </Column>
    );
  }
  return (
    <Button
      variant="text"
      label={t('signIn.resend')}
      isBusy={requestCodeMutation.isPending}
      onPress={() => requestCodeMutation.mutate(randomUUID())}
    />
  );
}
