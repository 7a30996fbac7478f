import type { ReactNode } from 'react';

import type { DeletionPreview } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { ScreenBody } from '@/components/ScreenBody';
import { Column, Row } from '@/components/Stack';
import type { Tone } from '@/constants/colors';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { MoneyOwedNotice } from './MoneyOwedNotice';
import { useAccountDeletion } from './useAccountDeletion';

export function DeletionSummary({ preview }: { preview: DeletionPreview }): ReactNode {
  const t = useTranslation();
  const askConfirmation = useConfirmation();
  const deletion = useAccountDeletion();
  const { openParcelCount, openOfferCount, forfeitedCents } = preview;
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
      deletion.mutate(forfeitedCents);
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
          isBusy={deletion.isPending}
          onPress={confirmDeletion}
        />
      }
    >
      <Column gap="xs">
        <AppText role="heading" variant="title">
          {t('account.deletion.heading')}
        </AppText>
        <AppText color="muted">{t('account.deletion.introduction')}</AppText>
      </Column>
      <MoneyOwedNotice preview={preview} />
      <Card gap="lg">
        <Consequence
          icon="user-x"
          tone="error"
          title={t('account.deletion.erased')}
          detail={t('account.deletion.erasedHint')}
        />
        {cancellations.length > 0 && (
          <Consequence
            icon="package"
            tone="warning"
            title={t('account.deletion.cancelled')}
            detail={cancellations.join(' ')}
          />
        )}
        <Consequence
          icon="archive"
          tone="neutral"
          title={t('account.deletion.kept')}
          detail={t('account.deletion.keptHint')}
        />
      </Card>
    </ScreenBody>
  );
}

interface ConsequenceProps {
  icon: IconName;
  tone: Tone;
  title: string;
  detail: string;
}

function Consequence({ icon, tone, title, detail }: ConsequenceProps): ReactNode {
  return (
    <Row gap="md" align="flex-start">
      <IconDisc icon={icon} tone={tone} size={40} />
      <Column grow>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="small" color="muted">
          {detail}
        </AppText>
      </Column>
    </Row>
  );
}
