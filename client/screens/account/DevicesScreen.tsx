import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listSessionsOptions } from '@api/@tanstack/react-query.gen';
import { endOtherSessions } from '@api/sdk.gen';
import type { DeviceSession } from '@api/types.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FactRow } from '@/components/FactRow';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

export function DevicesScreen(): ReactNode {
  const t = useTranslation();
  const query = useQuery({ ...listSessionsOptions(), ...UNCACHED_QUERY });

  function renderSessions({ items: sessions }: { items: DeviceSession[] }): ReactNode {
    const otherCount = sessions.filter((session) => !session.isCurrent).length;
    return (
      <ScreenBody
        onRefresh={query.refetch}
        footer={otherCount > 0 && <SignOutOthersButton otherCount={otherCount} />}
      >
        {otherCount > 0 ? (
          <AppText color="muted">{t('account.devices.introduction')}</AppText>
        ) : (
          <Notice tone="success" icon="shield" message={t('account.devices.noOthers')} />
        )}
        {sessions.map((session) => (
          <DeviceCard key={session.id} session={session} />
        ))}
      </ScreenBody>
    );
  }

  return (
    <Screen header={<ScreenHeader title={t('account.menu.devices')} />}>
      <QueryView query={query}>{renderSessions}</QueryView>
    </Screen>
  );
}

function DeviceCard({ session }: { session: DeviceSession }): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const { deviceName, isCurrent, createdAt, lastUsedAt } = session;
  const lines = [
    isCurrent
      ? t('account.devices.current')
      : t('account.devices.lastUsed', { date: formatDate(lastUsedAt, 'short') }),
    createdAt && t('account.devices.signedInOn', { date: formatDate(createdAt, 'short') }),
  ];
  return (
    <Card>
      <FactRow
        icon="smartphone"
        tone={isCurrent ? 'success' : 'neutral'}
        title={deviceName ?? t('account.devices.unnamed')}
        detail={lines.filter(Boolean).join('\n')}
      />
    </Card>
  );
}

function SignOutOthersButton({ otherCount }: { otherCount: number }): ReactNode {
  const t = useTranslation();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const signOutMutation = useApiMutation({
    changes: ['settings'],
    mutationFn: () => endOtherSessions(),
    onSuccess: () => showToast({ tone: 'success', title: t('account.devices.done') }),
  });

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('account.devices.question', { count: otherCount }),
      message: t('account.devices.consequence'),
      confirmLabel: t('account.devices.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      signOutMutation.mutate();
    }
  }

  return (
    <Button
      tone="error"
      label={t('account.devices.signOutOthers')}
      isBusy={signOutMutation.isPending}
      onPress={confirmSignOut}
    />
  );
}
