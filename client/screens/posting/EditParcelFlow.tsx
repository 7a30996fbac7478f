import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { editParcel, getParcelContent } from '@api/sdk.gen';
import type { DraftContent, ParcelContent, ParcelForm, Shipment } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { Notice } from '@/components/Notice';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { toTypedValues } from './draft-content';
import { ParcelWizard } from './ParcelWizard';
import { STEP_FIELDS } from './steps';
import { useParcelWizard } from './useParcelWizard';

/** A change to any of these expires the parcel's pending offers. */
const OFFER_TERM_FIELDS = [...STEP_FIELDS.item, ...STEP_FIELDS.addresses, ...STEP_FIELDS.dates];

interface EditParcelFlowProps {
  shipment: Shipment;
  publishedContent: ParcelContent;
  initialChanges: Partial<DraftContent>;
}

export function EditParcelFlow({
  shipment,
  publishedContent,
  initialChanges,
}: EditParcelFlowProps): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const wizard = useParcelWizard({ ...publishedContent, ...initialChanges }, shipment.windowStart);
  /** What another device has saved since the form opened. */
  const [newerContent, setNewerContent] = useState<ParcelContent>();
  const seenContent = newerContent ?? publishedContent;
  const path = { parcelId: shipment.id };
  const markSaved = useUnsavedChangesGuard(wizard.hasChanges);
  const offerCount = shipment.pendingOfferCount;

  const editMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: shipment.id }, 'search'],
    mutationFn: (form: ParcelForm) =>
      editParcel({ path, body: { ...form, expectedFormVersion: seenContent.formVersion } }),
    onSuccess: () => {
      markSaved();
      showToast({ tone: 'success', title: t('posting.edit.saved') });
      navigation.goBack();
    },
    onError: (error) =>
      getErrorBody(error)?.code === 'conflict'
        ? getParcelContent({ path }).then(
            ({ data }) => setNewerContent(data),
            () => wizard.showError(error),
          )
        : wizard.showError(error),
  });

  async function saveChanges(body: ParcelForm): Promise<void> {
    const seenValues = toTypedValues(seenContent);
    const hasTermChanges =
      wizard.hasPhotoChanges ||
      OFFER_TERM_FIELDS.some(
        (name) => JSON.stringify(wizard.form.getValues(name)) !== JSON.stringify(seenValues[name]),
      );
    const expiresOffers = offerCount > 0 && hasTermChanges;
    if (!expiresOffers || (await confirmOfferExpiry())) {
      editMutation.mutate(body);
    }
  }

  function confirmOfferExpiry(): Promise<boolean> {
    return askConfirmation({
      title: t('posting.edit.confirmTitle', { count: offerCount }),
      message: t('posting.edit.confirmMessage'),
      confirmLabel: t('posting.edit.confirm'),
      cancelLabel: t('common.unsaved.stay'),
    });
  }

  const submitChanges = (): void => wizard.submitParcel(saveChanges);
  return (
    <ParcelWizard
      wizard={wizard}
      title={t('posting.edit.title')}
      offlineHint={t('posting.edit.offlineHint')}
      conflict={
        newerContent && { kind: 'parcelChanged', before: publishedContent, after: newerContent }
      }
      notice={
        offerCount > 0 && (
          <Notice
            tone="warning"
            icon="alert-circle"
            message={t('posting.edit.offersWarning', { count: offerCount })}
          />
        )
      }
      headerButton={{
        label: t('common.save'),
        disabled: editMutation.isPending,
        onPress: submitChanges,
      }}
      submitButton={{
        label: t('posting.edit.save'),
        isBusy: editMutation.isPending,
        onPress: submitChanges,
      }}
    />
  );
}
