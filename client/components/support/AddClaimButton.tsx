import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { addClaim } from '@api/sdk.gen';
import type { ClaimForm, Dispute } from '@api/types.gen';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';

export function AddClaimButton({ dispute }: { dispute: Dispute }): ReactNode {
  const t = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        icon="shield"
        label={t('support.dispute.addClaim')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ClaimSheet dispute={dispute} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function ClaimSheet({ dispute, onClose }: { dispute: Dispute; onClose: () => void }): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const { formatEuros } = useFormatters();
  const { createCentsField } = useFieldSchemas();
  const { parcelId, claimableCents } = dispute;
  const form = useForm({
    defaultValues: { claimCents: '' },
    resolver: zodResolver(
      z.object({ claimCents: createCentsField({ minimum: 1, maximum: claimableCents }) }),
    ),
  });
  const claimMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcelId }],
    mutationFn: (body: ClaimForm) => addClaim({ path: { parcelId }, body }),
    onSuccess: () => {
      showToast({ tone: 'success', title: t('support.dispute.claimSent') });
      onClose();
    },
  });

  return (
    <Sheet
      title={t('support.dispute.addClaim')}
      onClose={onClose}
      footer={
        <Button
          label={t('support.dispute.sendClaim')}
          isBusy={claimMutation.isPending}
          onPress={form.handleSubmit((claim) => claimMutation.mutate(claim))}
        />
      }
    >
      <TextField
        control={form.control}
        name="claimCents"
        label={t('support.problem.claim')}
        hint={t('support.problem.claimHint', { amount: formatEuros(claimableCents) })}
        unit="€"
        inputMode="decimal"
        returnKeyType="done"
      />
    </Sheet>
  );
}
