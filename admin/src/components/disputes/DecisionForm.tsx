import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { settleDispute } from '@api/sdk.gen';
import type { AgentDispute, SettlementForm } from '@api/types.gen';
import { isConflict } from '@/api/errors';
import { useAction } from '@/hooks/useAction';
import { deleteDraft, readDraft, saveDraft } from '@/lib/drafts';
import { formatCents, formatUserName } from '@/lib/format';
import { useLastReadMessageId } from '../tickets/useTicketMessages';
import { Amount } from '../ui/Amount';
import { Button } from '../ui/Button';
import { Detail, DetailList } from '../ui/DetailList';
import { Dialog, DialogActions } from '../ui/Dialog';
import { TextAreaField, TextField } from '../ui/Field';
import { ErrorNotice, Notice } from '../ui/Notice';
import { ClaimWarning } from './ClaimWarning';
import { decisionSchema, termsSchema } from './decision-schemas';
import { OutcomeField } from './OutcomeField';
import { SettlementAmounts } from './SettlementAmounts';
import { useSettlementPreview } from './useSettlementPreview';
import { useUnreadRoles } from './useUnreadRoles';

const AMOUNT_FIELD_PROPS = {
  unit: '€',
  inputMode: 'decimal',
  autoComplete: 'off',
  placeholder: '0.00',
} as const;

export function DecisionForm({ dispute }: { dispute: AgentDispute }): ReactNode {
  const { parcelId, sender, driver, money } = dispute;
  const [unconfirmedDecision, setUnconfirmedDecision] = useState<SettlementForm>();
  const form = useForm({
    resolver: zodResolver(decisionSchema),
    defaultValues: { refundCents: '', coverClaimCents: '', reason: '', ...readDraft(parcelId) },
  });
  const { errors } = form.formState;
  const values = useWatch({ control: form.control });
  const preview = useSettlementPreview(parcelId, termsSchema.safeParse(values).data);
  const unreadRoles = useUnreadRoles(dispute);
  const preconditions = {
    expectedClaimCents: dispute.claimCents,
    expectedSenderMessageId: useLastReadMessageId(sender.ticketId),
    expectedDriverMessageId: useLastReadMessageId(driver.ticketId),
  };
  const settleMutation = useAction({
    mutationFn: (body: SettlementForm) => settleDispute({ path: { parcelId }, body }),
    successMessage: 'Dispute settled',
    onSuccess: () => deleteDraft(parcelId),
    onConflict: () => setUnconfirmedDecision(undefined),
  });
  const requestConfirmation = form.handleSubmit((decision) => {
    if (!preview.isError && unreadRoles.length === 0) {
      settleMutation.reset();
      setUnconfirmedDecision({ ...decision, ...preconditions });
    }
  });

  return (
    <form
      className="flex flex-col gap-3"
      onChange={() => saveDraft(parcelId, form.getValues())}
      onSubmit={requestConfirmation}
    >
      <OutcomeField
        error={errors.outcome?.message}
        {...form.register('outcome', {
          onChange: () => form.resetField('refundCents', { defaultValue: '' }),
        })}
      />
      <div className="grid auto-cols-fr grid-flow-col gap-3">
        {values.outcome === 'split' && (
          <TextField
            label="Refund"
            hint={`Price: ${formatCents(money.quote.priceCents)}`}
            error={errors.refundCents?.message ?? preview.fieldErrors.refundCents}
            {...AMOUNT_FIELD_PROPS}
            {...form.register('refundCents')}
          />
        )}
        <TextField
          label="Cover claim"
          hint={`Up to ${formatCents(money.quote.coverLevelCents)}`}
          error={errors.coverClaimCents?.message ?? preview.fieldErrors.coverClaimCents}
          {...AMOUNT_FIELD_PROPS}
          {...form.register('coverClaimCents')}
        />
      </div>
      <TextAreaField
        label="Reason, sent to both"
        error={errors.reason?.message}
        {...form.register('reason')}
      />
      <div aria-live="polite" aria-atomic>
        <DetailList>
          <Detail label={`${formatUserName(sender)} receives`}>
            <Amount cents={preview.amounts?.senderCents} />
          </Detail>
          <Detail label={`${formatUserName(driver)} receives`}>
            <Amount cents={preview.amounts?.driverCents} />
          </Detail>
        </DetailList>
      </div>
      <ErrorNotice error={preview.requestError} />
      {unreadRoles.map((role) => (
        <Notice key={role} tone="warning">
          Read the thread with the {role} before you settle.
        </Notice>
      ))}
      {isConflict(settleMutation.error) && (
        <Notice tone="warning">Not settled: a message or a claim arrived in the meantime.</Notice>
      )}
      {/* The trigger only submits the form: the dialog opens once the decision is valid. */}
      <Dialog
        open={unconfirmedDecision !== undefined}
        onOpenChange={() => setUnconfirmedDecision(undefined)}
        title="Settle this dispute?"
        description="The money moves now and both parties receive your reason. This cannot be undone."
        trigger={
          <Button type="submit" variant="primary">
            Settle dispute
          </Button>
        }
      >
        <div className="rounded-xl bg-page p-4">
          <SettlementAmounts dispute={dispute} amounts={preview.amounts} />
        </div>
        <ClaimWarning dispute={dispute} grantedCents={unconfirmedDecision?.coverClaimCents ?? 0} />
        <ErrorNotice error={settleMutation.error} />
        <DialogActions>
          <Button
            variant="primary"
            disabled={!preview.amounts}
            isBusy={settleMutation.isPending}
            onClick={() => unconfirmedDecision && settleMutation.mutate(unconfirmedDecision)}
          >
            Confirm and settle
          </Button>
        </DialogActions>
      </Dialog>
    </form>
  );
}
