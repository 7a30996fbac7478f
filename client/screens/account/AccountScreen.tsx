import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getWalletOptions } from '@api/@tanstack/react-query.gen';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { ListCard, ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ProfileCard } from '@/components/user/ProfileCard';
import { useAccount } from '@/hooks/useAccount';
import { useAnsweredTickets } from '@/hooks/useAnsweredTickets';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { SuspensionNotice } from './SuspensionNotice';
import { useSignOut } from './useSignOut';

export function AccountScreen(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const account = useAccount();
  const signOut = useSignOut();

  return (
    <Screen>
      <ScreenBody onRefresh={() => queryClient.invalidateQueries()}>
        {account.isSuspended && <SuspensionNotice />}
        <ProfileCard user={account} />
        <ListCard>
          <WalletRow />
          <ListRow
            icon="credit-card"
            label={t('checkout.cards.title')}
            onPress={() => navigation.navigate('SavedCards')}
          />
          <ListRow
            icon="file-text"
            label={t('invoices.title')}
            onPress={() => navigation.navigate('Invoices')}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon="user"
            label={t('account.menu.profile')}
            onPress={() => navigation.navigate('EditProfile')}
          />
          <ListRow
            icon="truck"
            label={t('account.menu.vehicle')}
            detail={account.vehicleType && t(`common.vehicles.${account.vehicleType}`)}
            onPress={() => navigation.navigate('Vehicle')}
          />
          <ListRow
            icon="bookmark"
            label={t('savedAddresses.title')}
            onPress={() => navigation.navigate('SavedAddresses')}
          />
          <ListRow
            icon="star"
            label={t('account.menu.ratings')}
            onPress={() => navigation.navigate('PublicProfile', { userId: account.id })}
          />
        </ListCard>
        <ListCard>
          <ListRow
            icon="bell"
            label={t('account.menu.notifications')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
          <ListRow
            icon="globe"
            label={t('account.menu.preferences')}
            onPress={() => navigation.navigate('Preferences')}
          />
          <SupportRow />
        </ListCard>
        <ListCard>
          <ListRow
            icon="smartphone"
            label={t('account.menu.devices')}
            onPress={() => navigation.navigate('Devices')}
          />
          <ListRow
            icon="slash"
            label={t('account.menu.blockedUsers')}
            onPress={() => navigation.navigate('BlockedUsers')}
          />
          <ListRow
            icon="download"
            label={t('account.menu.data')}
            onPress={() => navigation.navigate('MyData')}
          />
          <ListRow
            icon="book-open"
            label={t('legal.title')}
            onPress={() => navigation.navigate('Legal')}
          />
          <ListRow
            icon="info"
            label={t('account.menu.credits')}
            onPress={() => navigation.navigate('Credits')}
          />
        </ListCard>
        <Button
          variant="outline"
          tone="error"
          label={t('account.signOut.action')}
          onPress={signOut}
        />
        <Button
          isCompact
          variant="text"
          tone="neutral"
          label={t('account.menu.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScreenBody>
    </Screen>
  );
}

function WalletRow(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatExactEuros } = useFormatters();
  const wallet = useQuery(getWalletOptions()).data;
  return (
    <ListRow
      icon="trending-up"
      label={t('account.menu.wallet')}
      detail={wallet && formatExactEuros(wallet.balanceCents)}
      onPress={() => navigation.navigate('Wallet')}
    />
  );
}

function SupportRow(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { unreadCount } = useAnsweredTickets();
  return (
    <ListRow
      icon="life-buoy"
      label={t('account.menu.support')}
      detail={
        unreadCount > 0 && (
          <Badge tone="success" label={t('account.menu.replyCount', { count: unreadCount })} />
        )
      }
      onPress={() => navigation.navigate('Support')}
    />
  );
}
