import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { CancellationFormSchema } from '@api/schemas.gen';
import type {
  CancellationForm,
  CancellationPolicy,
  CancellationPreview,
  CancellationReason,
} from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/form/Field';
import { OptionCard } from '@/components/form/OptionCard';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { ProposeScheduleButton } from '@/components/schedule/ProposeScheduleButton';
import { useBookingSchedule } from '@/components/schedule/useBookingSchedule';
import { ScreenBody } from '@/components/ScreenBody';
import { Column } from '@/components/Stack';
import { getLastFreeMinute } from '@/domain/free-cancellation';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { RefundCard } from './RefundCard';

const REASONS_BY_POLICY: Record<CancellationPolicy, CancellationReason[]> = {
  unbooked: ['plans_changed', 'other_transport', 'no_suitable_offer'],
  early: ['date_unsuitable', 'plans_changed', 'other_transport', 'driver_unreachable'],
  late: ['date_unsuitable', 'plans_changed', 'other_transport', 'driver_unreachable'],
  no_show: ['driver_absent', 'driver_unreachable', 'plans_changed'],
  by_driver: ['date_unsuitable', 'trip_cancelled', 'item_too_large', 'sender_unreachable'],
};

type Reason = CancellationReason | 'other';

const TIMING_REASONS: Reason[] = ['date_unsuitable', 'driver_absent', 'trip_cancelled'];

interface CancellationFormViewProps {
  preview: CancellationPreview;
  isBusy: boolean;
  onSubmit: (reason: Pick<CancellationForm, 'reason' | 'reasonCode'>) => void;
}

export function CancellationFormView({
  preview,
  isBusy,
  onSubmit,
}: CancellationFormViewProps): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { createTextField } = useFieldSchemas();
  const { role, policy, freeCancellationEndsAt } = preview;
  const [selectedReason, setSelectedReason] = useState<Reason>();
  const [isReasonMissing, setIsReasonMissing] = useState(false);
  const customForm = useForm({
    resolver: zodResolver(
      z.object({ reason: createTextField(CancellationFormSchema.properties.reason) }),
    ),
    defaultValues: { reason: '' },
  });
  useUnsavedChangesGuard(useFormState({ control: customForm.control }).isDirty);
  const hasCost = policy === 'late' || policy === 'by_driver';
  const reasons: Reason[] = [...REASONS_BY_POLICY[policy], 'other'];
  const booking = useBookingSchedule(preview.parcel);
  const suggestsNewDate =
    booking?.canPropose && selectedReason && TIMING_REASONS.includes(selectedReason);

  function submitReason(): void {
    if (selectedReason === 'other') {
      void customForm.handleSubmit(({ reason }) => onSubmit({ reason }))();
    } else if (selectedReason) {
      onSubmit({ reasonCode: selectedReason });
    } else {
      setIsReasonMissing(true);
    }
  }

  return (
    <ScreenBody
      footer={
        <>
          {isReasonMissing && !selectedReason && (
            <FieldMessage align="center" error={t('cancellation.reasonMissing')} />
          )}
          {suggestsNewDate && (
            <>
              <AppText variant="small" color="muted" align="center">
                <AppText variant="label">{t('schedule.beforeCancelling.title')}</AppText>{' '}
                {t('schedule.beforeCancelling.message')}
              </AppText>
              <ProposeScheduleButton parcel={preview.parcel} onProposed={navigation.goBack} />
            </>
          )}
          <Button
            tone="error"
            variant={suggestsNewDate ? 'subtle' : 'solid'}
            label={t(`cancellation.submit.${role}`)}
            isBusy={isBusy}
            onPress={submitReason}
          />
        </>
      }
    >
      <Notice
        tone={hasCost ? 'warning' : 'success'}
        icon={hasCost ? 'alert-circle' : 'check-circle'}
        title={t(`cancellation.policies.${policy}.title`)}
        message={t(`cancellation.policies.${policy}.message`, {
          deadline: formatDateTime(getLastFreeMinute(freeCancellationEndsAt)),
        })}
      />
      <RefundCard preview={preview} />
      <AppText role="heading" variant="heading">
        {t('cancellation.reasonTitle')}
      </AppText>
      <Column role="radiogroup" gap="sm">
        {reasons.map((reason) => (
          <OptionCard
            key={reason}
            icon={reason === selectedReason ? 'check-circle' : 'circle'}
            label={t(`cancellation.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </Column>
      {selectedReason === 'other' && (
        <TextField
          control={customForm.control}
          name="reason"
          label={t('cancellation.otherReason')}
          multiline
          autoFocus
        />
      )}
    </ScreenBody>
  );
}
