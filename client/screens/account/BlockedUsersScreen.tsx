import type { ReactNode } from 'react';

import { listBlockedUsersInfiniteOptions } from '@api/@tanstack/react-query.gen';
import type { PublicUser } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Row } from '@/components/Stack';
import { Avatar } from '@/components/user/Avatar';
import { getUserName } from '@/domain/user-name';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnblockUser } from '@/hooks/useUnblockUser';

export function BlockedUsersScreen(): ReactNode {
  const t = useTranslation();
  const { query, items: users } = usePagedQuery(listBlockedUsersInfiniteOptions());

  return (
    <Screen header={<ScreenHeader title={t('account.menu.blockedUsers')} />}>
      <PagedList
        query={query}
        items={users}
        getItemKey={(user) => user.id}
        renderItem={(user) => <BlockedUserCard user={user} />}
        header={
          users?.length ? <AppText color="muted">{t('account.blocks.introduction')}</AppText> : null
        }
        emptyState={
          <EmptyState
            illustration="messages"
            title={t('account.blocks.empty')}
            message={t('account.blocks.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

function BlockedUserCard({ user }: { user: PublicUser }): ReactNode {
  const t = useTranslation();
  const unblockMutation = useUnblockUser(user);
  const name = getUserName(user, t);
  return (
    <Card padding="md">
      <Row gap="md">
        <Avatar user={user} />
        <AppText grow variant="subheading">
          {name}
        </AppText>
        <Button
          isCompact
          variant="subtle"
          label={t('account.blocks.unblock')}
          accessibilityLabel={`${t('account.blocks.unblock')} ${name}`}
          isBusy={unblockMutation.isPending}
          onPress={unblockMutation.mutate}
        />
      </Row>
    </Card>
  );
}
