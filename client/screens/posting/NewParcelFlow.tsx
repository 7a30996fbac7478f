import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useOpenParcelsView } from '@/hooks/useOpenParcelsView';
import { useTranslation } from '@/hooks/useTranslation';
import type { LocalDraft } from '@/offline/local-drafts';
import { LeaveSheet } from './LeaveSheet';
import { ParcelWizard } from './ParcelWizard';
import { PublishedResult } from './PublishedResult';
import { useNewParcel } from './useNewParcel';
import { useParcelWizard } from './useParcelWizard';

export interface NewParcelFlowProps {
  draft: LocalDraft;
  /** `restored` is a form that the app closed on before it was saved. */
  origin: 'new' | 'draft' | 'restored';
}

/** Fills in a new parcel or a resumed draft, then publishes it or saves it for later. */
export function NewParcelFlow({ draft, origin }: NewParcelFlowProps): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const openShipments = useOpenParcelsView('shipments');
  const wizard = useParcelWizard(draft.content);
  const newParcel = useNewParcel(wizard, draft, origin === 'restored');
  const { shipment, conflict, isSaving, isPublishing } = newParcel;
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const isPublishedElsewhere = conflict?.kind === 'published';
  const hasUnsavedChanges = wizard.hasChanges || origin === 'restored';

  usePreventRemove(hasUnsavedChanges && !shipment, ({ data: { action } }) =>
    newParcel.isFinished() ? navigation.dispatch(action) : setBlockedAction(action),
  );

  async function startAnotherParcel(): Promise<void> {
    await newParcel.saveLocalDraft();
    navigation.dispatch(StackActions.replace('PostParcel'));
  }

  function renderNotice(): ReactNode {
    if (isPublishedElsewhere) {
      return (
        <Button
          variant="outline"
          label={t('posting.conflicts.openPublished')}
          onPress={() => navigation.navigate('Shipment', { parcelId: draft.id })}
        />
      );
    }
    if (origin === 'new' || wizard.step !== draft.content.step) {
      return null;
    }
    return origin === 'draft' ? (
      <Notice tone="neutral" icon="edit-3" message={t('posting.draftResumed')} />
    ) : (
      <Notice
        icon="rotate-ccw"
        message={t('posting.restored')}
        action={{ label: t('posting.startAnother'), onPress: startAnotherParcel }}
      />
    );
  }

  if (shipment) {
    return <PublishedResult shipment={shipment} onDone={openShipments} />;
  }
  return (
    <>
      <ParcelWizard
        wizard={wizard}
        title={t('posting.title')}
        offlineHint={t('posting.offlineHint')}
        conflict={conflict}
        notice={renderNotice()}
        headerButton={{
          label: t('posting.saveDraft'),
          isBusy: isSaving,
          disabled: isPublishing,
          onPress: newParcel.saveForm,
        }}
        submitButton={{
          label: t(isPublishedElsewhere ? 'posting.conflicts.publishSecond' : 'posting.publish'),
          isBusy: isPublishing,
          onPress: newParcel.publishForm,
        }}
      />
      {blockedAction && (
        <LeaveSheet
          onSave={() => {
            setBlockedAction(undefined);
            newParcel.saveForm();
          }}
          onDiscard={() =>
            newParcel.revertLocalDraft().then(() => navigation.dispatch(blockedAction))
          }
          onClose={() => setBlockedAction(undefined)}
        />
      )}
    </>
  );
}
