import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { ReportFormSchema } from '@api/schemas.gen';
import type { TicketReason } from '@api/types.gen';
import type { IconName } from '@/constants/icons';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useTranslation } from '@/hooks/useTranslation';
import { Button } from '../Button';
import { TextField } from '../form/TextField';
import { ListCard, ListRow } from '../ListRow';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Row } from '../Stack';

export const TICKET_REASON_ICONS: Record<TicketReason, IconName> = {
  nobody_there: 'user-x',
  item_not_as_described: 'package',
  no_code: 'key',
  prohibited_item: 'slash',
  scam: 'alert-triangle',
  outside_payment: 'credit-card',
  abuse: 'frown',
  other: 'more-horizontal',
};

interface ReasonSheetProps<Reason> {
  title: string;
  subtitle: string;
  reasons: readonly Reason[];
  /** What the user can do themselves, shown once they have chosen. */
  getAdvice?: (reason: Reason) => string;
  submitLabel: string;
  isBusy: boolean;
  onSubmit: (form: { reason: Reason; body: string }) => void;
  onClose: () => void;
}

/** Asks for a reason, then for optional details. Two steps leave room for the keyboard. */
export function ReasonSheet<Reason extends TicketReason>({
  title,
  subtitle,
  reasons,
  getAdvice,
  submitLabel,
  isBusy,
  onSubmit,
  onClose,
}: ReasonSheetProps<Reason>): ReactNode {
  const t = useTranslation();
  const askConfirmation = useConfirmation();
  const [reason, setReason] = useState<Reason>();
  const form = useForm({ defaultValues: { body: '' } });

  async function closeSheet(): Promise<void> {
    const canClose =
      form.getValues('body').trim() === '' ||
      (await askConfirmation({
        title: t('support.discardTitle'),
        message: t('common.unsaved.message'),
        confirmLabel: t('common.unsaved.leave'),
        isDestructive: true,
      }));
    if (canClose) {
      onClose();
    }
  }

  if (!reason) {
    return (
      <Sheet title={title} subtitle={subtitle} onClose={closeSheet}>
        <ListCard>
          {reasons.map((option) => (
            <ListRow
              key={option}
              icon={TICKET_REASON_ICONS[option]}
              label={t(`support.reasons.${option}`)}
              onPress={() => setReason(option)}
            />
          ))}
        </ListCard>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t(`support.reasons.${reason}`)}
      onClose={closeSheet}
      footer={
        <Row gap="sm">
          <Button variant="subtle" label={t('common.back')} onPress={() => setReason(undefined)} />
          <Button
            grow
            label={submitLabel}
            isBusy={isBusy}
            onPress={form.handleSubmit(({ body }) => onSubmit({ reason, body }))}
          />
        </Row>
      }
    >
      {getAdvice && <Notice icon="info" message={getAdvice(reason)} />}
      <TextField
        control={form.control}
        name="body"
        label={t('support.details')}
        placeholder={t('support.detailsPlaceholder')}
        isOptional
        multiline
        maxLength={ReportFormSchema.properties.body.maxLength}
      />
    </Sheet>
  );
}
