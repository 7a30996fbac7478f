import { Check, Undo2 } from 'lucide-react';
import type { ReactNode } from 'react';

import { resolveChargeback } from '@api/sdk.gen';
import type { Chargeback, ChargebackDecision, ChargebackForm, ReasonForm } from '@api/types.gen';
import { formatCents, formatUserName } from '@/lib/format';
import { Badge } from '../ui/Badge';
import { ReasonDialog } from '../ui/ReasonDialog';

const DECISION_LABELS: Record<ChargebackDecision, string> = {
  pay_driver: 'Covered by Hayon',
  reverse_earning: 'Earning taken back',
  won: 'Won by Hayon',
};

export function ChargebackActions({ chargeback }: { chargeback: Chargeback }): ReactNode {
  const { id: chargebackId, lossCents, unpaidCents, driver } = chargeback;
  const reversibleCents = Math.min(unpaidCents, lossCents);
  if (chargeback.decision) {
    return <Badge tone="neutral">{DECISION_LABELS[chargeback.decision]}</Badge>;
  }

  const precondition = {
    value: unpaidCents,
    conflictMessage: 'Not resolved: the driver’s unpaid earning has just changed.',
  };
  const createDecisionSender =
    (decision: ChargebackForm['decision']) =>
    (form: ReasonForm, expectedUnpaidCents?: number): Promise<unknown> =>
      resolveChargeback({
        path: { chargebackId },
        body: { ...form, decision, expectedUnpaidCents },
      });

  return (
    <div className="flex flex-wrap justify-end gap-2">
      <ReasonDialog
        label="Cover it"
        icon={Check}
        title="Have Hayon cover this chargeback?"
        consequence={`Hayon bears a loss of ${formatCents(lossCents)}, and ${formatUserName(driver)} keeps whatever this parcel earns. To contest the chargeback, use the provider’s dashboard.`}
        successMessage="Chargeback covered"
        precondition={precondition}
        onConfirm={createDecisionSender('pay_driver')}
      />
      {reversibleCents > 0 && (
        <ReasonDialog
          isDestructive
          label="Take back"
          icon={Undo2}
          title="Take back the driver’s earning?"
          consequence={`${formatCents(reversibleCents)} leaves the wallet of ${formatUserName(driver)}, who is told by e-mail. This cannot be undone.`}
          successMessage="Earning taken back"
          precondition={precondition}
          onConfirm={createDecisionSender('reverse_earning')}
        />
      )}
    </div>
  );
}
