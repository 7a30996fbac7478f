import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';

import { editParcel, getParcelContent } from '@api/sdk.gen';
import type { DraftContent, ParcelContent, ParcelForm, Shipment } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import type { ContentConflict } from './ContentConflictNotice';
import { toTypedValues } from './draft-content';
import type { InitialEdit } from './load-initial-edit';
import { STEP_FIELDS } from './steps';
import { useLocalEdit } from './useLocalEdit';
import type { Wizard } from './useParcelWizard';
import { useSaveAddresses } from './useSaveAddresses';

const TERM_FIELDS = [...STEP_FIELDS.item, ...STEP_FIELDS.addresses, ...STEP_FIELDS.dates];

interface ParcelEdit {
  saveForm: () => void;
  /** Opens the form again, with the published values. */
  discardChanges: () => void;
  isSaving: boolean;
  conflict: ContentConflict | undefined;
}

/** The writes of a published parcel's form. */
export function useParcelEdit(
  wizard: Wizard,
  { id: parcelId, pendingOfferCount }: Shipment,
  { publishedContent, isRestored }: InitialEdit,
): ParcelEdit {
  const t = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const saveAddresses = useSaveAddresses(wizard.form);
  const finishEdit = useLocalEdit(wizard, { parcelId, publishedContent, isRestored });
  /** What another device has saved since the edit started. */
  const [newerContent, setNewerContent] = useState<ParcelContent>();
  const seenContent = newerContent ?? publishedContent;
  const path = { parcelId };

  const editMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcelId }, 'search'],
    mutationFn: (form: ParcelForm) =>
      editParcel({ path, body: { ...form, expectedFormVersion: seenContent.formVersion } }),
    onSuccess: async (_, form) => {
      saveAddresses(form);
      await finishEdit();
      showToast({ tone: 'success', title: t('posting.edit.saved') });
    },
    navigateOnSuccess: () => navigation.goBack(),
    onError: (error) =>
      getErrorBody(error)?.code === 'conflict'
        ? getParcelContent({ path }).then(
            ({ data }) => setNewerContent(data),
            () => wizard.showError(error),
          )
        : wizard.showError(error),
  });

  function confirmOfferExpiry(): Promise<boolean> {
    return askConfirmation({
      title: t('posting.edit.confirmTitle', { count: pendingOfferCount }),
      message: t('posting.edit.confirmMessage'),
      confirmLabel: t('posting.edit.confirm'),
      cancelLabel: t('common.unsaved.stay'),
    });
  }

  async function saveChanges(form: ParcelForm): Promise<void> {
    const expiresOffers =
      pendingOfferCount > 0 && serializeTerms(wizard.getContent()) !== serializeTerms(seenContent);
    if (!expiresOffers || (await confirmOfferExpiry())) {
      editMutation.mutate(form);
    }
  }

  return {
    saveForm: () => wizard.submitParcel(saveChanges),
    discardChanges: async () => {
      await finishEdit();
      navigation.dispatch(StackActions.replace(route.name, route.params));
    },
    isSaving: editMutation.isPending,
    conflict: newerContent && {
      kind: 'parcelChanged',
      before: publishedContent,
      after: newerContent,
    },
  };
}

/** The terms are what a driver's offer is based on: a change to them expires the pending offers. */
function serializeTerms(content: DraftContent): string {
  const values = toTypedValues(content);
  const terms = [content.photoIds, ...TERM_FIELDS.map((name) => values[name])];
  return JSON.stringify(terms, (key, value: unknown) =>
    key === 'shouldSaveAddress' ? undefined : value,
  );
}
