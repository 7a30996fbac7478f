import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Draft, DraftContent } from '@api/types.gen';
import { IconButton } from '@/components/IconButton';
import { ParcelCardLayout } from '@/components/parcel/ParcelCard';
import { SPACING } from '@/constants/layout';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useTranslation } from '@/hooks/useTranslation';
import type { Translate } from '@/i18n/translate';
import { formatRoute } from '@/lib/formatters';
import { deleteLocalDraft, type LocalDraft } from '@/offline/local-drafts';
import { describeStepPosition } from '../posting/steps';

interface DraftCardProps {
  draft: Draft | LocalDraft;
  onDeleted: () => void;
}

export function DraftCard({ draft, onDeleted }: DraftCardProps): ReactNode {
  const { id, content } = draft;
  const isLocal = 'isSaved' in draft;
  const t = useTranslation();
  const navigation = useNavigation();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const { draftDeletionQueue } = useSession();
  const title = content.title || t('shipments.draft.untitled');

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('shipments.draft.deleteTitle'),
      message: t('shipments.draft.deleteMessage', { title }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await draftDeletionQueue.addItem(id, { draftId: id });
      await deleteLocalDraft(id);
      showToast({ tone: 'success', title: t('shipments.draft.deleted') });
      onDeleted();
    }
  }

  return (
    <View>
      <ParcelCardLayout
        photoId={content.photoIds[0] ?? null}
        preset={content.items?.find((item) => item.preset)?.preset ?? null}
        title={title}
        route={describeRoute(content, t)}
        detail={describeStepPosition(content.step, t)}
        badges={[
          isLocal
            ? { label: t('shipments.draft.onPhone'), icon: 'smartphone' }
            : { label: t('common.continue'), icon: 'edit-3' },
        ]}
        onPress={() => navigation.navigate('PostParcel', { source: 'draft', id })}
      />
      {/* A sibling of the card, since a screen reader cannot reach a button inside a button. */}
      <View style={styles.deleteButton}>
        <IconButton
          icon="trash-2"
          variant="subtle"
          label={t('shipments.draft.delete', { title })}
          onPress={confirmDeletion}
        />
      </View>
    </View>
  );
}

function describeRoute({ pickup, drop }: DraftContent, t: Translate): string {
  if (pickup.townName && drop.townName) {
    return formatRoute(pickup.townName, drop.townName);
  }
  if (pickup.townName) {
    return t('shipments.draft.from', { town: pickup.townName });
  }
  return drop.townName
    ? t('shipments.draft.to', { town: drop.townName })
    : t('shipments.draft.noRoute');
}

const styles = StyleSheet.create({
  deleteButton: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
