import { Ban, LockOpen, PackageCheck, TriangleAlert } from 'lucide-react';
import { Fragment, type ReactNode, useState } from 'react';

import { cancelParcelAsAgent, completeHandover, openDispute, unlockCode } from '@api/sdk.gen';
import type { AgentParcel, DisputeReason, HandoverAction } from '@api/types.gen';
import { DISPUTE_REASON_LABELS } from '@/constants/disputes';
import { formatCents } from '@/lib/format';
import { ReasonDialog } from '../ui/ReasonDialog';
import { SelectField } from '../ui/SelectField';

const HISTORY_HINT =
  'Kept in the audit log and in the parcel’s history, which the sender can read.';

const HANDOVER_TEXTS = {
  pickup: {
    label: 'Mark as picked up',
    title: 'Mark as picked up without the code?',
    consequence:
      'The delivery is then under way and can no longer be cancelled. Check with the sender first.',
    successMessage: 'Marked as picked up',
  },
  delivery: {
    label: 'Mark as delivered',
    title: 'Mark as delivered without the code?',
    consequence:
      'The sender has 48 hours to confirm or report a problem. After that the driver is paid.',
    successMessage: 'Marked as delivered',
  },
};

interface HandoverProps {
  parcelId: string;
  action: HandoverAction;
}

export function ParcelActions({ parcel }: { parcel: AgentParcel }): ReactNode {
  const { id, allowedActions, nextHandover } = parcel;
  return (
    <>
      {/* A status change closes an open dialog, which would otherwise confirm another handover. */}
      <Fragment key={parcel.status}>
        {nextHandover && allowedActions.includes('unlock_code') && (
          <UnlockCodeAction parcelId={id} action={nextHandover.action} />
        )}
        {nextHandover && allowedActions.includes('complete_handover') && (
          <CompleteHandoverAction parcelId={id} action={nextHandover.action} />
        )}
      </Fragment>
      {allowedActions.includes('open_dispute') && <OpenDisputeAction parcel={parcel} />}
      {allowedActions.includes('cancel_parcel') && <CancelAction parcel={parcel} />}
    </>
  );
}

function UnlockCodeAction({ parcelId, action }: HandoverProps): ReactNode {
  return (
    <ReasonDialog
      label="Unlock code"
      icon={LockOpen}
      title={`Unlock the ${action} code?`}
      consequence="The count of wrong entries returns to zero, and the driver is told to try again."
      successMessage="Code unlocked"
      onConfirm={({ reason }) => unlockCode({ path: { parcelId }, body: { action, reason } })}
    />
  );
}

function CompleteHandoverAction({ parcelId, action }: HandoverProps): ReactNode {
  return (
    <ReasonDialog
      {...HANDOVER_TEXTS[action]}
      icon={PackageCheck}
      reasonHint={HISTORY_HINT}
      onConfirm={({ reason }) => completeHandover({ path: { parcelId }, body: { action, reason } })}
    />
  );
}

function OpenDisputeAction({ parcel }: { parcel: AgentParcel }): ReactNode {
  const { id: parcelId, disputeReasons } = parcel;
  const options = Object.fromEntries(
    disputeReasons.map((reason) => [reason, DISPUTE_REASON_LABELS[reason]]),
  );
  const [disputeReason, setDisputeReason] = useState(disputeReasons[0]);
  return (
    <ReasonDialog
      label="Open a dispute"
      icon={TriangleAlert}
      title="Open a dispute?"
      consequence="The money stays in escrow until an agent settles it. Each party gets a thread with support."
      reasonHint="Sent to the sender and to the driver."
      successMessage="Dispute opened"
      onConfirm={({ reason }) =>
        openDispute({ path: { parcelId }, body: { disputeReason, reason } })
      }
    >
      <SelectField<DisputeReason>
        label="Problem"
        options={options}
        value={disputeReason}
        onChange={setDisputeReason}
      />
    </ReasonDialog>
  );
}

function CancelAction({ parcel }: { parcel: AgentParcel }): ReactNode {
  const texts = parcel.driver
    ? {
        label: 'Cancel and refund',
        title: 'Cancel this delivery?',
        consequence: `The sender gets all ${formatCents(parcel.money.quote.totalCents)} back and the driver gets nothing. This cannot be undone.`,
        successMessage: 'Delivery cancelled',
      }
    : {
        label: 'Take down',
        title: 'Take this listing down?',
        consequence:
          'It leaves the search, its offers end and the sender is told. This cannot be undone.',
        successMessage: 'Listing taken down',
      };
  return (
    <ReasonDialog
      {...texts}
      isDestructive
      icon={Ban}
      reasonHint={HISTORY_HINT}
      precondition={{
        value: parcel.status,
        conflictMessage: 'This parcel has just been booked, so it was not taken down.',
      }}
      onConfirm={({ reason }, expectedStatus) =>
        cancelParcelAsAgent({ path: { parcelId: parcel.id }, body: { reason, expectedStatus } })
      }
    />
  );
}
