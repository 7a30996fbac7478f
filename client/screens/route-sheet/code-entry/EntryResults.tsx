import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { HandoverAction, RouteSheet } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { Price } from '@/components/Price';
import { ResultView } from '@/components/ResultView';
import { ScreenBody } from '@/components/ScreenBody';
import { Column } from '@/components/Stack';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSession } from '@/contexts/SessionContext';
import type { HandoverEntry } from '@/domain/handover-progress';
import { hasDispute } from '@/domain/parcel-history';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { formatCountdown } from '@/lib/formatters';
import { NextStopCard } from './NextStopCard';
import { SendProofButton } from './SendProofButton';

export function AcceptedResult({
  sheet,
  action,
}: {
  sheet: RouteSheet;
  action: HandoverAction;
}): ReactNode {
  const t = useTranslation();
  const price = useFormatters().formatEuros(sheet.agreedPriceCents);
  return (
    <ScreenBody footer={<DoneButton />}>
      <ResultView
        tone="success"
        illustration={action === 'pickup' ? 'deliveries' : 'delivered'}
        title={t(`handover.${action}.done`)}
        message={t(`handover.${action}.doneMessage`, { price })}
      >
        <NextStopCard parcelId={sheet.id} action={action} />
        <Card padding="md">
          <ParcelLine parcel={sheet}>
            <Price cents={sheet.agreedPriceCents} color="accent" />
          </ParcelLine>
        </Card>
      </ResultView>
    </ScreenBody>
  );
}

export function QueuedResult(handover: { parcelId: string; action: HandoverAction }): ReactNode {
  const t = useTranslation();
  return (
    <ScreenBody footer={<DoneButton />}>
      <ResultView
        tone="warning"
        illustration="offline"
        title={t('handover.queued.title')}
        message={t('handover.queued.message')}
      >
        <NextStopCard {...handover} />
      </ResultView>
    </ScreenBody>
  );
}

export function LockedResult({
  parcelId,
  remainingSeconds,
}: {
  parcelId: string;
  remainingSeconds: number;
}): ReactNode {
  const t = useTranslation();
  return (
    <ScreenBody footer={<SupportButton parcelId={parcelId} />}>
      <ResultView
        tone="error"
        icon="lock"
        title={t('handover.lock.title')}
        message={t('handover.lock.message')}
      >
        <Column accessible align="center">
          <AppText variant="label" color="muted">
            {t('handover.lock.tryAgainIn')}
          </AppText>
          <AppText variant="amount" isTabular>
            {formatCountdown(remainingSeconds)}
          </AppText>
        </Column>
      </ResultView>
    </ScreenBody>
  );
}

export function BlockedResult({ parcelId }: { parcelId: string }): ReactNode {
  const t = useTranslation();
  return (
    <ScreenBody footer={<SupportButton parcelId={parcelId} />}>
      <ResultView
        tone="error"
        icon="lock"
        title={t('handover.lock.title')}
        message={t('handover.lock.blocked')}
      />
    </ScreenBody>
  );
}

/** The delivery was cancelled or disputed, so no code can complete this step. */
export function ClosedResult({
  sheet,
  entry,
}: {
  sheet: RouteSheet;
  entry?: HandoverEntry;
}): ReactNode {
  const t = useTranslation();
  const askConfirmation = useConfirmation();
  const navigation = useNavigation();
  const { handoverQueue } = useSession();
  const isReported = entry?.refusal?.code === 'handover_after_cancellation';
  const cause = hasDispute(sheet) ? 'disputed' : 'cancelled';

  async function dismissEntry(): Promise<void> {
    navigation.goBack();
    if (entry) {
      await handoverQueue.removeItem(entry.id);
    }
  }

  async function confirmDismissal(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('handover.closed.discardTitle'),
      message: t('handover.closed.discardMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dismissEntry();
    }
  }

  return (
    <ScreenBody
      footer={
        entry && !isReported ? (
          <>
            <SendProofButton entry={entry} />
            <Button
              variant="subtle"
              label={t('handover.closed.discard')}
              onPress={confirmDismissal}
            />
          </>
        ) : (
          <Button label={t('handover.closed.dismiss')} onPress={dismissEntry} />
        )
      }
    >
      <ResultView
        tone="warning"
        icon="alert-triangle"
        title={t('handover.closed.title')}
        message={t(
          isReported ? 'errors.handover_after_cancellation' : `handover.closed.messages.${cause}`,
        )}
      />
    </ScreenBody>
  );
}

function DoneButton(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  return <Button label={t('common.done')} onPress={navigation.goBack} />;
}

function SupportButton({ parcelId }: { parcelId: string }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      variant="outline"
      icon="life-buoy"
      label={t('common.contactSupport')}
      onPress={() => navigation.navigate('NewTicket', { parcelId })}
    />
  );
}
