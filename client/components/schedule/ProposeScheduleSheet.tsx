import { randomUUID } from 'expo-crypto';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { ScheduleProposalFormSchema } from '@api/schemas.gen';
import { proposeSchedule } from '@api/sdk.gen';
import type { Schedule, ScheduleProposalForm } from '@api/types.gen';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from '../Button';
import { FieldMessage } from '../form/Field';
import { TextField } from '../form/TextField';
import { Sheet } from '../Sheet';
import { FreeCancellationNote } from './FreeCancellationNote';
import type { ScheduleSelection } from './schedule-selection';
import { ScheduleFields } from './ScheduleFields';
import { useScheduleField } from './useScheduleField';

interface ProposeScheduleSheetProps {
  parcelId: string;
  /** As it is booked. */
  schedule: Schedule;
  onClose: () => void;
  onProposed?: () => void;
}

export function ProposeScheduleSheet({
  parcelId,
  schedule,
  onClose,
  onProposed,
}: ProposeScheduleSheetProps): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const form = useForm({ defaultValues: { note: '' } });
  const handleFormError = useFormErrorHandler(form);
  const scheduleField = useScheduleField(parcelId, schedule);
  const { selection } = scheduleField;
  const proposeMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcelId }],
    mutationFn: (body: ScheduleProposalForm) => proposeSchedule({ path: { parcelId }, body }),
    onSuccess: () => {
      showToast({ tone: 'success', title: t('schedule.propose.sent') });
      onClose();
      onProposed?.();
    },
    onError: (error) => {
      if (!scheduleField.handleError(error)) {
        handleFormError(error);
      }
    },
  });

  function sendProposal({ pickup, delivery }: ScheduleSelection): void {
    proposeMutation.mutate({
      clientId: randomUUID(),
      pickupDate: pickup?.date,
      pickupSlot: pickup?.slot,
      deliveryDate: delivery.date,
      deliverySlot: delivery.slot,
      note: form.getValues('note'),
    });
  }

  return (
    <Sheet
      title={t('schedule.propose.action')}
      subtitle={t('schedule.propose.subtitle')}
      onClose={onClose}
      footer={
        selection && (
          <>
            {selection.pickup && (
              <FreeCancellationNote endsAt={selection.pickup.freeCancellationEndsAt} />
            )}
            <FieldMessage error={scheduleField.error} />
            <Button
              label={t('schedule.propose.send')}
              isBusy={proposeMutation.isPending}
              onPress={() => sendProposal(selection)}
            />
          </>
        )
      }
    >
      <ScheduleFields field={scheduleField} />
      {selection && (
        <TextField
          control={form.control}
          name="note"
          label={t('schedule.propose.note')}
          isOptional
          maxLength={ScheduleProposalFormSchema.properties.note.maxLength}
        />
      )}
    </Sheet>
  );
}
