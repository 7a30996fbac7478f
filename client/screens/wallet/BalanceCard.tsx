import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';

import { createPayout } from '@api/sdk.gen';
import type { Wallet } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GradientCard } from '@/components/GradientCard';
import { Column } from '@/components/Stack';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { getBalanceCaption } from './balance-caption';
import { VerifyButton } from './VerifyButton';

export function BalanceCard({ wallet }: { wallet: Wallet }): ReactNode {
  const t = useTranslation();
  const formatters = useFormatters();
  const navigation = useNavigation();
  const showToast = useToast();
  const balance = formatters.formatExactEuros(wallet.balanceCents);

  const transferMutation = useApiMutation({
    changes: ['wallet'],
    mutationFn: (clientId: string) => createPayout({ body: { clientId } }),
    onSuccess: ({ data }) =>
      showToast({
        tone: 'success',
        title: t('wallet.transferStarted', {
          amount: formatters.formatExactEuros(data.amountCents),
        }),
      }),
  });

  return (
    <GradientCard>
      <Column gap="xs">
        <Column accessible aria-label={`${t('wallet.balance')}: ${balance}`}>
          <AppText variant="small" color="onSolid">
            {t('wallet.balance')}
          </AppText>
          <AppText
            variant="amount"
            color="onSolid"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {balance}
          </AppText>
        </Column>
        <AppText variant="small" color="onSolid">
          {getBalanceCaption(wallet, t, formatters)}
        </AppText>
      </Column>
      {!wallet.payoutAccount && (
        <Button
          variant="surface"
          label={t('wallet.setUpAccount')}
          onPress={() => navigation.navigate('PayoutAccount')}
        />
      )}
      {wallet.withholdingReason === 'verification_required' && <VerifyButton />}
      {wallet.transferableCents > 0 && (
        <Button
          variant="surface"
          label={t('wallet.transferNow')}
          isBusy={transferMutation.isPending}
          onPress={() => transferMutation.mutate(randomUUID())}
        />
      )}
    </GradientCard>
  );
}
