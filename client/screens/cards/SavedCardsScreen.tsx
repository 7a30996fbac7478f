import type { ReactNode } from 'react';

import { listSavedCardsInfiniteOptions } from '@api/@tanstack/react-query.gen';
import { removeSavedCard } from '@api/sdk.gen';
import type { SavedCard } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { IconDisc } from '@/components/IconDisc';
import { Notice } from '@/components/Notice';
import { PagedList } from '@/components/PagedList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column, Row } from '@/components/Stack';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { describeCardExpiry, formatCardName } from '@/domain/saved-card';
import { useApiMutation } from '@/hooks/useApiMutation';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';

export function SavedCardsScreen(): ReactNode {
  const t = useTranslation();
  const { query, items: cards } = usePagedQuery(listSavedCardsInfiniteOptions());

  return (
    <Screen
      header={<ScreenHeader title={t('checkout.cards.title')} />}
      offlineHint={t('common.offline.cached')}
    >
      <PagedList
        query={query}
        items={cards}
        getItemKey={(card) => card.id}
        renderItem={(card) => <SavedCardRow key={card.id} card={card} />}
        header={cards?.length ? <Notice icon="lock" message={t('checkout.cards.privacy')} /> : null}
        emptyState={
          <EmptyState
            illustration="card"
            title={t('checkout.cards.empty')}
            message={t('checkout.cards.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

function SavedCardRow({ card }: { card: SavedCard }): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const name = formatCardName(card);
  const removeMutation = useApiMutation({
    changes: ['card'],
    mutationFn: () => removeSavedCard({ path: { cardId: card.id } }),
    onSuccess: () => showToast({ tone: 'success', title: t('checkout.cards.removed') }),
  });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('checkout.cards.removal.title', { name }),
      message: t('checkout.cards.removal.message'),
      confirmLabel: t('checkout.cards.removal.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removeMutation.mutate();
    }
  }

  return (
    <Card padding="md">
      <Row gap="md">
        <IconDisc icon="credit-card" tone={card.isExpired ? 'neutral' : undefined} size={40} />
        <Column grow>
          <AppText variant="subheading">{name}</AppText>
          <AppText variant="small" color={card.isExpired ? 'error' : 'muted'}>
            {describeCardExpiry(card, t)}
          </AppText>
        </Column>
        <IconButton
          icon="trash-2"
          variant="subtle"
          label={`${t('checkout.cards.remove')} ${name}`}
          disabled={removeMutation.isPending}
          onPress={confirmRemoval}
        />
      </Row>
    </Card>
  );
}
