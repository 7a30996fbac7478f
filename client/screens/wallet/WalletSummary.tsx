import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Wallet, WalletEntry } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListCard, ListRow } from '@/components/ListRow';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { StatRow } from '@/components/StatRow';
import { SIZES } from '@/constants/layout';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { BalanceCard } from './BalanceCard';
import { PaidCard } from './PaidCard';
import { PayoutNotice } from './PayoutNotice';

interface WalletSummaryProps {
  wallet: Wallet;
  latestEntry?: WalletEntry;
}

export function WalletSummary({ wallet, latestEntry }: WalletSummaryProps): ReactNode {
  const t = useTranslation();
  const { formatEuros, formatExactEuros, formatNumber, formatQuantity } = useFormatters();
  const navigation = useNavigation();

  return (
    <>
      <BalanceCard wallet={wallet} />
      <PayoutNotice wallet={wallet} />
      {latestEntry && <PaidCard latestEntry={latestEntry} />}
      <Card>
        <StatRow
          stats={[
            { value: formatEuros(wallet.totalEarnedCents), label: t('wallet.totalEarned') },
            {
              value: formatNumber(wallet.deliveryCount),
              label: t('account.stats.deliveries', { count: wallet.deliveryCount }),
            },
            {
              value: formatQuantity(wallet.co2SavedKg, 'kg'),
              label: t('account.stats.co2Saved'),
              color: 'success',
            },
          ]}
        />
      </Card>
      {wallet.upcomingDeliveryCount > 0 && (
        <Notice
          icon="clock"
          title={formatExactEuros(wallet.upcomingCents)}
          message={t('wallet.upcoming', { count: wallet.upcomingDeliveryCount })}
        />
      )}
      <ListCard>
        <ListRow
          icon="bar-chart-2"
          label={t('statements.title')}
          onPress={() => navigation.navigate('Statements')}
        />
        {wallet.payoutAccount && (
          <ListRow
            icon="credit-card"
            label={t('wallet.account.title')}
            detail={t('wallet.account.maskedNumber', { last4: wallet.payoutAccount.last4 })}
            onPress={() => navigation.navigate('PayoutAccount')}
          />
        )}
        {wallet.verificationStatus === 'verified' && (
          <Row gap="md" style={styles.verification}>
            <Icon name="check-circle" color="success" />
            <AppText color="success">{t('wallet.verification.badge')}</AppText>
          </Row>
        )}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({ verification: { minHeight: SIZES.button } });
