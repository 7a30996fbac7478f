import type { ReactNode } from 'react';

import { listTicketsInfiniteOptions } from '@api/@tanstack/react-query.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { GradientCard } from '@/components/GradientCard';
import { GroupHeading } from '@/components/Headings';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import type { ScreenProps } from '@/constants/routes';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { HelpTopics } from './HelpTopics';
import { TicketCard } from './TicketCard';

export function SupportScreen({ navigation }: ScreenProps<'Support'>): ReactNode {
  const t = useTranslation();
  const { query, items: tickets } = usePagedQuery(listTicketsInfiniteOptions());
  const openNewTicket = (): void => navigation.navigate('NewTicket');

  const listHeader = (
    <>
      <GradientCard>
        <Column gap="xs">
          <AppText variant="title" color="onSolid">
            {t('support.intro.title')}
          </AppText>
          <AppText variant="small" color="onSolid">
            {t('support.intro.message')}
          </AppText>
        </Column>
        <Button
          variant="surface"
          icon="edit-3"
          label={t('support.contact')}
          onPress={openNewTicket}
        />
      </GradientCard>
      {tickets?.length !== 0 && <GroupHeading title={t('support.yourRequests')} />}
    </>
  );

  return (
    <Screen header={<ScreenHeader title={t('support.title')} />}>
      <PagedList
        query={query}
        items={tickets}
        getItemKey={(ticket) => ticket.id}
        renderItem={(ticket) => <TicketCard ticket={ticket} />}
        header={listHeader}
        footer={<HelpTopics />}
        emptyState={null}
      />
    </Screen>
  );
}
