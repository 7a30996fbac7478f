import { zodResolver } from '@hookform/resolvers/zod';
import { MessageSquare, Send } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useNavigate } from 'react-router';

import { startTicket } from '@api/sdk.gen';
import type { Account, AgentTicketForm, TicketTopic } from '@api/types.gen';
import { TICKET_TOPIC_LABELS } from '@/constants/tickets';
import { useAction } from '@/hooks/useAction';
import { messageFormSchema } from '@/lib/field-schemas';
import { formatUserName } from '@/lib/format';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';
import { TextAreaField } from '../ui/Field';
import { ErrorNotice } from '../ui/Notice';
import { SelectField } from '../ui/SelectField';

export function WriteToUserAction({ user }: { user: Account }): ReactNode {
  const navigate = useNavigate();
  const [topic, setTopic] = useState<TicketTopic>('account');
  // One id for each version of the text, so that sending it again starts no second thread.
  const [clientId, setClientId] = useState(() => crypto.randomUUID());
  const form = useForm({ resolver: zodResolver(messageFormSchema), defaultValues: { body: '' } });
  const startTicketMutation = useAction({
    mutationFn: async (body: AgentTicketForm) => {
      const { data: ticket } = await startTicket({ body });
      await navigate(`/tickets/${ticket.id}`);
    },
    successMessage: 'Message sent',
  });
  const submitForm = form.handleSubmit(({ body }) =>
    startTicketMutation.mutate({ clientId, userId: user.id, topic, body }),
  );

  return (
    <Dialog
      title={`Write to ${formatUserName(user)}`}
      description="This starts a ticket. They get your message in the app and by e-mail."
      trigger={<Button icon={MessageSquare}>Write to user</Button>}
    >
      <form className="flex flex-col gap-4" onSubmit={submitForm}>
        <SelectField<TicketTopic>
          label="Topic"
          options={TICKET_TOPIC_LABELS}
          value={topic}
          onChange={setTopic}
        />
        <TextAreaField
          label="Message"
          hint={user.locale === 'fr' ? 'They use Hayon in French.' : undefined}
          error={form.formState.errors.body?.message}
          lang={user.locale}
          {...form.register('body', { onChange: () => setClientId(crypto.randomUUID()) })}
        />
        <ErrorNotice error={startTicketMutation.error} />
        <DialogActions>
          <Button
            type="submit"
            variant="primary"
            icon={Send}
            isBusy={startTicketMutation.isPending}
          >
            Send message
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
