import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { TicketFormSchema, TicketTopicSchema } from '@api/schemas.gen';
import { createTicket } from '@api/sdk.gen';
import type { TicketForm } from '@api/types.gen';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useClientId } from '@/hooks/useClientId';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { DisputeShortcut } from './DisputeShortcut';
import { OptionsField } from './OptionsField';
import { ParcelField } from './ParcelField';
import { TOPIC_ICONS } from './ticket-icons';

export function NewTicketScreen({ navigation, route }: ScreenProps<'NewTicket'>): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const { createTextField } = useFieldSchemas();
  const form = useForm({
    defaultValues: { parcelId: route.params?.parcelId ?? null, body: '' },
    resolver: zodResolver(
      z.object({
        topic: z.enum(TicketTopicSchema.enum, t('support.chooseOne')),
        parcelId: z.string().nullable(),
        body: createTextField(TicketFormSchema.properties.body),
      }),
    ),
  });
  const { control } = form;
  const topic = useWatch({ control, name: 'topic' });
  const { value: parcelId, onChange: setParcelId } = useController({
    control,
    name: 'parcelId',
  }).field;
  const markSaved = useUnsavedChangesGuard(useFormState({ control }).dirtyFields.body === true);

  const { getClientId } = useClientId();
  const createTicketMutation = useApiMutation({
    changes: ['ticket'],
    mutationFn: (body: TicketForm) => createTicket({ body }),
    onSuccess: () => markSaved(),
    navigateOnSuccess: ({ data: ticket }) => navigation.replace('Ticket', { ticketId: ticket.id }),
    onError: useFormErrorHandler(form),
  });
  const submitTicket = form.handleSubmit(
    (values) => createTicketMutation.mutate({ ...values, clientId: getClientId(values) }),
    (errors) =>
      errors.topic && showToast({ tone: 'warning', title: t('support.newTicket.topicMissing') }),
  );

  return (
    <Screen isForm header={<ScreenHeader title={t('support.newTicket.title')} />}>
      <ScreenBody
        gap="xl"
        footer={
          <Button
            label={t('support.newTicket.send')}
            isBusy={createTicketMutation.isPending}
            onPress={submitTicket}
          />
        }
      >
        <OptionsField
          isGrid
          control={control}
          name="topic"
          label={t('support.newTicket.topic')}
          options={TicketTopicSchema.enum.map((value) => ({
            value,
            label: t(`support.topics.${value}`),
            icon: TOPIC_ICONS[value],
          }))}
        />
        <ParcelField parcelId={parcelId} onChange={setParcelId} />
        {topic === 'damage' && parcelId ? <DisputeShortcut parcelId={parcelId} /> : null}
        <TextField
          multiline
          control={control}
          name="body"
          label={t('support.newTicket.body')}
          placeholder={t('support.newTicket.bodyPlaceholder')}
          hint={t('support.newTicket.bodyHint')}
        />
      </ScreenBody>
    </Screen>
  );
}
