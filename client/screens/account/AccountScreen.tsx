import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ProfileCard } from '@/components/user/ProfileCard';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/hooks/useTranslation';
import { AccountMenu } from './AccountMenu';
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
        <AccountMenu />
        <Button
          variant="outline"
          icon="log-out"
          label={t('account.signOut.action')}
          onPress={signOut}
        />
        <Button
          isCompact
          variant="text"
          tone="error"
          label={t('account.menu.deleteAccount')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </ScreenBody>
    </Screen>
  );
}
