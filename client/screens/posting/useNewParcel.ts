import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { getDraft, getParcelContent, publishParcel, saveDraft } from '@api/sdk.gen';
import type { DraftContent, ParcelForm, Shipment } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useOpenParcelsView } from '@/hooks/useOpenParcelsView';
import { useTranslation } from '@/hooks/useTranslation';
import { deleteLocalDraft, type LocalDraft } from '@/offline/local-drafts';
import type { ContentConflict } from './ContentConflictNotice';
import { type LocalDraftControls, useLocalDraft } from './useLocalDraft';
import type { Wizard } from './useParcelWizard';
import { useSaveAddresses } from './useSaveAddresses';

interface NewParcel extends LocalDraftControls {
  publishForm: () => void;
  saveForm: () => void;
  isPublishing: boolean;
  isSaving: boolean;
  /** Set once the parcel is published. */
  shipment: Shipment | undefined;
  conflict: ContentConflict | undefined;
}

/** The writes of a form that is not published yet. */
export function useNewParcel(
  wizard: Wizard,
  initialDraft: LocalDraft,
  isRestored: boolean,
): NewParcel {
  const t = useTranslation();
  const showToast = useToast();
  const openShipments = useOpenParcelsView('shipments');
  const saveAddresses = useSaveAddresses(wizard.form);
  const [draft, setDraft] = useState(initialDraft);
  const [conflict, setConflict] = useState<ContentConflict>();
  const localDraft = useLocalDraft(wizard, draft, isRestored || draft.isSaved);
  const { id, version } = draft;

  /** Another device has published this draft, so the form continues as a separate parcel. */
  async function showPublishedParcel(): Promise<void> {
    const { data: after } = await getParcelContent({ path: { parcelId: id } });
    await deleteLocalDraft(id);
    setDraft({ id: randomUUID(), content: draft.content, isSaved: false });
    setConflict({ kind: 'published', before: wizard.getContent(), after });
  }

  async function showChangedDraft(): Promise<void> {
    const { data: latestDraft } = await getDraft({ path: { draftId: id } });
    setDraft({ ...draft, version: latestDraft.version });
    setConflict({ kind: 'draftChanged', before: draft.content, after: latestDraft.content });
  }

  function leaveWithToast(title: string): void {
    showToast({ tone: 'success', title });
    openShipments();
  }

  const publishMutation = useApiMutation({
    changes: [{ resource: 'parcel', id }, 'draft', 'search'],
    mutationFn: (form: ParcelForm) => publishParcel({ body: { ...form, id } }),
    onSuccess: (_, form) => {
      saveAddresses(form);
      return localDraft.removeLocalDraft();
    },
    onError: (error) =>
      getErrorBody(error)?.code === 'conflict'
        ? showPublishedParcel().catch(() => wizard.showError(error))
        : wizard.showError(error),
  });

  const saveDraftMutation = useApiMutation({
    changes: ['draft'],
    // With no answer, the phone keeps the draft, so the sender need not wait for the outcome.
    retry: false,
    mutationFn: (content: DraftContent) =>
      saveDraft({ path: { draftId: id }, body: { ...content, expectedVersion: version } }),
    onSuccess: () =>
      localDraft.removeLocalDraft().then(() => leaveWithToast(t('posting.draftSaved'))),
    onError: (error) => {
      switch (getErrorBody(error)?.code) {
        case undefined:
          return localDraft.saveLocalDraft().then(() => leaveWithToast(t('posting.savedOnPhone')));
        case 'action_not_allowed':
          return showPublishedParcel().catch(() => wizard.showError(error));
        case 'conflict':
          return showChangedDraft().catch(() => wizard.showError(error));
        default:
          return wizard.showError(error);
      }
    },
  });

  return {
    ...localDraft,
    publishForm: () => wizard.submitParcel(publishMutation.mutate),
    saveForm: () => wizard.submitDraft(saveDraftMutation.mutate),
    isPublishing: publishMutation.isPending,
    isSaving: saveDraftMutation.isPending,
    shipment: publishMutation.data?.data,
    conflict,
  };
}
