import type { ReactNode } from 'react';

import type { Shipment } from '@api/types.gen';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';
import type { InitialEdit } from './load-initial-edit';
import { ParcelWizard } from './ParcelWizard';
import { useParcelEdit } from './useParcelEdit';
import { useParcelWizard } from './useParcelWizard';

interface EditParcelFlowProps {
  shipment: Shipment;
  edit: InitialEdit;
}

export function EditParcelFlow({ shipment, edit }: EditParcelFlowProps): ReactNode {
  const t = useTranslation();
  const wizard = useParcelWizard(edit.content, shipment.windowStart);
  const { saveForm, discardChanges, isSaving, conflict } = useParcelEdit(wizard, shipment, edit);
  const offerCount = shipment.pendingOfferCount;

  const notices = (
    <>
      {edit.isRestored && wizard.step === edit.content.step && (
        <Notice
          icon="rotate-ccw"
          message={t('posting.restored')}
          action={{ label: t('posting.edit.discard'), onPress: discardChanges }}
        />
      )}
      {offerCount > 0 && (
        <Notice
          tone="warning"
          icon="alert-circle"
          message={t('posting.edit.offersWarning', { count: offerCount })}
        />
      )}
    </>
  );
  return (
    <ParcelWizard
      wizard={wizard}
      title={t('posting.edit.title')}
      offlineHint={t('posting.edit.offlineHint')}
      conflict={conflict}
      notice={notices}
      headerButton={{ label: t('common.save'), isBusy: isSaving, onPress: saveForm }}
      submitButton={{ label: t('posting.edit.save'), isBusy: isSaving, onPress: saveForm }}
    />
  );
}
