import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import type { Wallet } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';

/** Explains what stops payouts, where the balance's caption is not enough, and what to do. */
export function PayoutNotice({ wallet }: { wallet: Wallet }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { withholdingReason: reason, isPayoutReturned } = wallet;

  switch (reason) {
    case 'payout_refused': {
      const cause = isPayoutReturned ? 'payout_returned' : reason;
      return (
        <Notice
          tone="error"
          icon="alert-circle"
          title={t(`wallet.notices.${cause}.title`)}
          message={t(`wallet.notices.${cause}.message`)}
          action={{
            label: t('wallet.changeAccount'),
            onPress: () => navigation.navigate('PayoutAccount'),
          }}
        />
      );
    }
    case 'account_suspended':
    case 'verification_refused':
      return (
        <Notice
          tone="error"
          icon="alert-circle"
          title={t(`wallet.notices.${reason}.title`)}
          message={t(`wallet.notices.${reason}.message`)}
          action={{
            label: t('common.contactSupport'),
            onPress: () => navigation.navigate('NewTicket'),
          }}
        />
      );
    case 'verification_required':
    case 'verification_pending':
    case 'chargeback_open':
      return (
        <Notice
          tone="warning"
          icon={reason === 'verification_required' ? 'shield' : 'clock'}
          title={t(`wallet.notices.${reason}.title`)}
          message={t(`wallet.notices.${reason}.message`)}
        />
      );
    case 'no_payout_account':
    case 'account_changed':
    case 'payment_not_captured':
    case null:
      return null;
  }
}
