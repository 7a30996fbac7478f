import type { ReactNode } from 'react';

import type { CancellationPreview } from '@api/types.gen';
import { Button } from '@/components/Button';
import { ResultView } from '@/components/ResultView';
import { ScreenBody } from '@/components/ScreenBody';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { RefundCard } from './RefundCard';

export function CancelledView({
  preview,
  onDone,
}: {
  preview: CancellationPreview;
  onDone: () => void;
}): ReactNode {
  const t = useTranslation();
  const { formatExactEuros } = useFormatters();
  const { role, policy, refundCents } = preview;
  const senderMessage =
    policy === 'unbooked'
      ? t('cancellation.done.unbooked')
      : t('cancellation.done.refunded', { refund: formatExactEuros(refundCents) });
  return (
    <ScreenBody footer={<Button label={t('common.done')} onPress={onDone} />}>
      <ResultView
        tone="success"
        icon="check"
        title={t(`cancellation.done.${role}`)}
        message={role === 'sender' ? senderMessage : t('cancellation.done.senderTold')}
      >
        <RefundCard preview={preview} />
      </ResultView>
    </ScreenBody>
  );
}
