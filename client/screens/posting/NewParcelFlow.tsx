import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useRef, useState } from 'react';

import { publishParcel, saveDraft } from '@api/sdk.gen';
import type { Draft, DraftContent, ParcelForm } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOpenParcelsView } from '@/hooks/useOpenParcelsView';
import { useTranslation } from '@/hooks/useTranslation';
import { LeaveSheet } from './LeaveSheet';
import { createEmptyContent } from './parcel-form';
import { ParcelWizard } from './ParcelWizard';
import { PublishedResult } from './PublishedResult';
import { useParcelWizard } from './useParcelWizard';

/** Fills in a new parcel or a resumed draft, then publishes it or saves it for later. */
export function NewParcelFlow({ draft }: { draft?: Draft }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const openShipments = useOpenParcelsView('shipments');
  const showToast = useToast();
  const wizard = useParcelWizard(draft?.content ?? createEmptyContent());
  // The draft and its parcel share one id, so a repeated request creates nothing twice.
  const [id] = useState(() => draft?.id ?? randomUUID());
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isDraftSaved = useRef(false);

  const publishMutation = useApiMutation({
    changes: [{ resource: 'parcel', id }, 'draft', 'search'],
    mutationFn: (form: ParcelForm) => publishParcel({ body: { ...form, id } }),
    onError: wizard.showError,
  });
  const saveDraftMutation = useApiMutation({
    changes: ['draft'],
    mutationFn: (body: DraftContent) => saveDraft({ path: { draftId: id }, body }),
    onSuccess: () => {
      isDraftSaved.current = true;
      showToast({ tone: 'success', title: t('posting.draftSaved') });
      openShipments();
    },
    onError: wizard.showError,
  });
  const submitDraft = (): void => wizard.submitDraft(saveDraftMutation.mutate);

  usePreventRemove(wizard.hasChanges && !publishMutation.isSuccess, ({ data: { action } }) =>
    isDraftSaved.current ? navigation.dispatch(action) : setBlockedAction(action),
  );

  if (publishMutation.isSuccess) {
    return <PublishedResult shipment={publishMutation.data.data} onDone={openShipments} />;
  }
  return (
    <>
      <ParcelWizard
        wizard={wizard}
        title={t('posting.title')}
        notice={
          wizard.step === draft?.content.step && (
            <Notice tone="neutral" icon="edit-3" message={t('posting.draftResumed')} />
          )
        }
        headerButton={{
          label: t('posting.saveDraft'),
          disabled: saveDraftMutation.isPending || publishMutation.isPending,
          onPress: submitDraft,
        }}
        submitButton={{
          label: t('posting.publish'),
          isBusy: publishMutation.isPending,
          onPress: () => wizard.submitParcel(publishMutation.mutate),
        }}
      />
      {blockedAction && (
        <LeaveSheet
          isSaving={saveDraftMutation.isPending}
          onSave={submitDraft}
          onDiscard={() => navigation.dispatch(blockedAction)}
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </>
  );
}
