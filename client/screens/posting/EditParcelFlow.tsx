import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { editParcel } from '@api/sdk.gen';
import type { DraftContent, ParcelForm, Shipment } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { ParcelWizard } from './ParcelWizard';
import { STEP_FIELDS } from './steps';
import { useParcelWizard } from './useParcelWizard';

/** A change to any of these expires the parcel's pending offers. */
const OFFER_TERM_FIELDS = [...STEP_FIELDS.item, ...STEP_FIELDS.addresses, ...STEP_FIELDS.dates];

interface EditParcelFlowProps {
  shipment: Shipment;
  content: DraftContent;
}

export function EditParcelFlow({ shipment, content }: EditParcelFlowProps): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const wizard = useParcelWizard(content);
  const markSaved = useUnsavedChangesGuard(wizard.hasChanges);
  const offerCount = shipment.pendingOfferCount;

  const editMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: shipment.id }, 'search'],
    mutationFn: (body: ParcelForm) => editParcel({ path: { parcelId: shipment.id }, body }),
    onSuccess: () => {
      markSaved();
      showToast({ tone: 'success', title: t('posting.edit.saved') });
      navigation.goBack();
    },
    onError: wizard.showError,
  });

  async function saveChanges(body: ParcelForm): Promise<void> {
    const hasTermChanges =
      wizard.hasPhotoChanges ||
      OFFER_TERM_FIELDS.some((name) => wizard.form.getFieldState(name).isDirty);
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
