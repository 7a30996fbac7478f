import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { DeletionPreview } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

/** Says what becomes of the user's money after deletion. It is hidden when there is none. */
export function MoneyOwedNotice({ preview }: { preview: DeletionPreview }): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const navigation = useNavigation();
  const { owedCents, claimedCents, payoutAccountLast4, isHeldBySuspension } = preview;

  const title = [
    owedCents > 0 && t('account.deletion.owed', { amount: formatEuros(owedCents) }),
    claimedCents > 0 && t('account.deletion.claimed', { amount: formatEuros(claimedCents) }),
  ]
    .filter(Boolean)
    .join(' ');

  if (title === '') {
    return null;
  }
  if (payoutAccountLast4 && isHeldBySuspension) {
    return (
      <Notice
        tone="warning"
        icon="alert-triangle"
        title={title}
        message={t('account.deletion.owedWhileSuspended')}
        action={{
          label: t('common.contactSupport'),
          onPress: () => navigation.navigate('NewTicket'),
        }}
      />
    );
  }
  if (payoutAccountLast4) {
    return (
      <Notice
        tone="success"
        icon="credit-card"
        title={title}
        message={t('account.deletion.owedWithAccount', { last4: payoutAccountLast4 })}
      />
    );
  }
  return (
    <Notice
      tone="warning"
      icon="alert-triangle"
      title={title}
      message={t('account.deletion.owedWithoutAccount')}
      action={{
        label: t('account.deletion.addAccount'),
        onPress: () => navigation.navigate('PayoutAccount'),
      }}
    />
  );
}
