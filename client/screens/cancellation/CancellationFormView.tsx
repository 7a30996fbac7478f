import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { CancellationFormSchema } from '@api/schemas.gen';
import type { CancellationPolicy, CancellationPreview } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FieldMessage } from '@/components/form/Field';
import { OptionCard } from '@/components/form/OptionCard';
import { TextField } from '@/components/form/TextField';
import { Notice } from '@/components/Notice';
import { ScreenBody } from '@/components/ScreenBody';
import { Column } from '@/components/Stack';
import { getLastFreeMinute } from '@/domain/free-cancellation';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { RefundCard } from './RefundCard';

const REASONS_BY_POLICY = {
  unbooked: ['plansChanged', 'otherTransport', 'noSuitableOffer'],
  early: ['plansChanged', 'otherTransport', 'driverUnreachable'],
  late: ['plansChanged', 'otherTransport', 'driverUnreachable'],
  no_show: ['driverAbsent', 'driverUnreachable', 'plansChanged'],
  by_driver: ['tripCancelled', 'itemTooLarge', 'senderUnreachable'],
} as const satisfies Record<CancellationPolicy, string[]>;

interface CancellationFormViewProps {
  preview: CancellationPreview;
  isBusy: boolean;
  onSubmit: (reason: string) => void;
}

export function CancellationFormView({
  preview,
  isBusy,
  onSubmit,
}: CancellationFormViewProps): ReactNode {
  const t = useTranslation();
  const { formatDateTime } = useFormatters();
  const { createTextField } = useFieldSchemas();
  const form = useForm({
    resolver: zodResolver(
      z.object({ reason: createTextField(CancellationFormSchema.properties.reason) }),
    ),
    defaultValues: { reason: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });
  const [isCustomReason, setIsCustomReason] = useState(false);
  const { role, policy, freeCancellationEndsAt } = preview;
  const hasCost = policy === 'late' || policy === 'by_driver';

  function selectPresetReason(reason: string): void {
    setIsCustomReason(false);
    field.onChange(reason);
  }

  function selectCustomReason(): void {
    if (!isCustomReason) {
      form.reset();
      setIsCustomReason(true);
    }
  }

  return (
    <ScreenBody
      footer={
        <>
          {fieldState.invalid && !isCustomReason && (
            <FieldMessage align="center" error={t('cancellation.reasonMissing')} />
          )}
          <Button
            tone="error"
            label={t(`cancellation.submit.${role}`)}
            isBusy={isBusy}
            onPress={form.handleSubmit(({ reason }) => onSubmit(reason))}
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
        {REASONS_BY_POLICY[policy].map((reasonKey) => {
          const reason = t(`cancellation.reasons.${reasonKey}`);
          return (
            <ReasonOption
              key={reasonKey}
              label={reason}
              isSelected={!isCustomReason && field.value === reason}
              onPress={() => selectPresetReason(reason)}
            />
          );
        })}
        <ReasonOption
          label={t('cancellation.reasons.other')}
          isSelected={isCustomReason}
          onPress={selectCustomReason}
        />
      </Column>
      {isCustomReason && (
        <TextField
          control={form.control}
          name="reason"
          label={t('cancellation.otherReason')}
          multiline
          autoFocus
        />
      )}
    </ScreenBody>
  );
}

function ReasonOption(props: {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}): ReactNode {
  return <OptionCard {...props} icon={props.isSelected ? 'check-circle' : 'circle'} />;
}
