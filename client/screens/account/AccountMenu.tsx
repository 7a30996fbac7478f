import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getWalletOptions } from '@api/@tanstack/react-query.gen';
import { Badge } from '@/components/Badge';
import { GroupHeading } from '@/components/Headings';
import { ListCard, ListRow } from '@/components/ListRow';
import type { IconName } from '@/constants/icons';
import type { StackRoutes } from '@/constants/routes';
import { useAccount } from '@/hooks/useAccount';
import { useAnsweredTickets } from '@/hooks/useAnsweredTickets';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';

export function AccountMenu(): ReactNode {
  const t = useTranslation();
  const { formatExactEuros } = useFormatters();
  const navigation = useNavigation();
  const { id: userId, vehicleType } = useAccount();
  const wallet = useQuery(getWalletOptions()).data;
  const { unreadCount } = useAnsweredTickets();
  const unreadBadge = unreadCount > 0 && (
    <Badge tone="success" label={t('account.menu.replyCount', { count: unreadCount })} />
  );

  return (
    <>
      <GroupHeading title={t('account.menuGroups.money')} />
      <ListCard>
        <LinkRow
          to="Wallet"
          icon="trending-up"
          label={t('account.menu.wallet')}
          detail={wallet && formatExactEuros(wallet.balanceCents)}
        />
        <LinkRow to="SavedCards" icon="credit-card" label={t('checkout.cards.title')} />
        <LinkRow to="Invoices" icon="file-text" label={t('invoices.title')} />
      </ListCard>
      <GroupHeading title={t('account.menuGroups.profile')} />
      <ListCard>
        <LinkRow to="EditProfile" icon="user" label={t('account.menu.profile')} />
        <LinkRow
          to="Vehicle"
          icon="truck"
          label={t('account.menu.vehicle')}
          detail={vehicleType && t(`common.vehicles.${vehicleType}`)}
        />
        <LinkRow to="SavedAddresses" icon="bookmark" label={t('savedAddresses.title')} />
        <ListRow
          icon="star"
          label={t('account.menu.ratings')}
          onPress={() => navigation.navigate('PublicProfile', { userId })}
        />
      </ListCard>
      <GroupHeading title={t('account.menuGroups.settings')} />
      <ListCard>
        <LinkRow to="NotificationSettings" icon="bell" label={t('account.menu.notifications')} />
        <LinkRow to="Preferences" icon="globe" label={t('account.menu.preferences')} />
        <LinkRow to="Devices" icon="smartphone" label={t('account.menu.devices')} />
        <LinkRow to="BlockedUsers" icon="slash" label={t('account.menu.blockedUsers')} />
        <LinkRow to="MyData" icon="download" label={t('account.menu.data')} />
      </ListCard>
      <GroupHeading title={t('account.menuGroups.help')} />
      <ListCard>
        <LinkRow
          to="Support"
          icon="life-buoy"
          label={t('account.menu.support')}
          detail={unreadBadge}
        />
        <LinkRow to="Legal" icon="book-open" label={t('legal.title')} />
        <LinkRow to="Credits" icon="info" label={t('account.menu.credits')} />
      </ListCard>
    </>
  );
}

/** The name of a screen that takes no parameters. */
type PlainScreenName = {
  [Name in keyof StackRoutes]: StackRoutes[Name] extends undefined ? Name : never;
}[keyof StackRoutes];

interface LinkRowProps {
  to: PlainScreenName;
  icon: IconName;
  label: string;
  detail?: ReactNode;
}

function LinkRow({ to, ...rowProps }: LinkRowProps): ReactNode {
  const navigation = useNavigation();
  return <ListRow {...rowProps} onPress={() => navigation.navigate(to)} />;
}
