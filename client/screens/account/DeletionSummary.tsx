import type { ReactNode } from 'react';

import { deleteAccount } from '@api/sdk.gen';
import type { DeletionPreview } from '@api/types.gen';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FactRow } from '@/components/FactRow';
import { Headline } from '@/components/Headings';
import { ScreenBody } from '@/components/ScreenBody';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSessionContext } from '@/contexts/SessionContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { MoneyOwedNotice } from './MoneyOwedNotice';

export function DeletionSummary({ preview }: { preview: DeletionPreview }): ReactNode {
  const t = useTranslation();
  const askConfirmation = useConfirmation();
  const { openParcelCount, openOfferCount, forfeitedCents } = preview;
  const { store } = useSessionContext();
  const deleteMutation = useApiMutation({
    changes: ['wallet'],
    mutationFn: (query: { forfeitedCents: number }) => deleteAccount({ query }),
    onSuccess: () => store.eraseDeletedAccount(),
  });
  const amount = useFormatters().formatEuros(forfeitedCents);
  const isForfeiting = forfeitedCents > 0;

  const cancellations = [
    openParcelCount > 0 && t('account.deletion.openParcelCount', { count: openParcelCount }),
    openOfferCount > 0 && t('account.deletion.openOfferCount', { count: openOfferCount }),
  ].filter(Boolean);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('account.deletion.question'),
      message: t(
        isForfeiting ? 'account.deletion.forfeitConsequence' : 'account.deletion.consequence',
        { amount },
      ),
      confirmLabel: t('account.deletion.confirm'),
      cancelLabel: t('account.deletion.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate({ forfeitedCents });
    }
  }

  return (
    <ScreenBody
      gap="lg"
      footer={
        <Button
          tone="error"
          label={t(isForfeiting ? 'account.deletion.forfeitAction' : 'account.deletion.action', {
            amount,
          })}
          isBusy={deleteMutation.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <Headline
        title={t('account.deletion.heading')}
        message={t('account.deletion.introduction')}
      />
      <MoneyOwedNotice preview={preview} />
      <Card gap="lg">
        <FactRow
          isTopAligned
          icon="user-x"
          tone="error"
          title={t('account.deletion.erased')}
          detail={t('account.deletion.erasedHint')}
        />
        {cancellations.length > 0 && (
          <FactRow
            isTopAligned
            icon="package"
            tone="warning"
            title={t('account.deletion.cancelled')}
            detail={cancellations.join(' ')}
          />
        )}
        <FactRow
          isTopAligned
          icon="archive"
          tone="neutral"
          title={t('account.deletion.kept')}
          detail={t('account.deletion.keptHint')}
        />
      </Card>
    </ScreenBody>
  );
}
