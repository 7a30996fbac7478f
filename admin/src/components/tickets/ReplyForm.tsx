import { zodResolver } from '@hookform/resolvers/zod';
import { Send } from 'lucide-react';
import { type ChangeEvent, type KeyboardEvent, type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { TicketAnswerFormSchema } from '@api/schemas.gen';
import { answerTicket } from '@api/sdk.gen';
import type { Account } from '@api/types.gen';
import { useAction } from '@/hooks/useAction';
import { deleteDraft, readDraft, saveDraft } from '@/lib/drafts';
import { formatUserName } from '@/lib/format';
import { Button } from '../ui/Button';
import { TextAreaField } from '../ui/Field';
import { ErrorNotice } from '../ui/Notice';

const { maxLength } = TicketAnswerFormSchema.properties.body;

const replySchema = z.object({
  body: z
    .string()
    .trim()
    .min(1, 'Write a reply first.')
    .max(maxLength, `Use at most ${maxLength} characters.`),
});

export function ReplyForm({ ticketId, user }: { ticketId: string; user: Account }): ReactNode {
  // One id for each version of the text, so that sending it again stores no second message.
  const [clientId, setClientId] = useState(() => crypto.randomUUID());
  const form = useForm({
    resolver: zodResolver(replySchema),
    defaultValues: { body: readDraft(ticketId) },
  });
  const reply = useAction({
    mutationFn: (body: string) => answerTicket({ path: { ticketId }, body: { body, clientId } }),
    successMessage: 'Reply sent',
    onSuccess: () => {
      deleteDraft(ticketId);
      form.reset({ body: '' });
    },
  });

  function handleChange({ target }: ChangeEvent<HTMLTextAreaElement>): void {
    saveDraft(ticketId, target.value);
    setClientId(crypto.randomUUID());
  }

  return (
    <form
      className="flex flex-col gap-3 border-t p-4"
      onSubmit={form.handleSubmit(({ body }) => reply.mutate(body))}
    >
      <TextAreaField
        label={`Reply to ${formatUserName(user)}`}
        hint={user.locale === 'fr' ? 'They use Hayon in French.' : undefined}
        error={form.formState.errors.body?.message}
        lang={user.locale}
        readOnly={reply.isPending}
        onKeyDown={submitOnShortcut}
        {...form.register('body', { onChange: handleChange })}
      />
      <ErrorNotice error={reply.error} />
      <div className="flex items-center justify-between gap-4">
        <p className="text-xs text-muted">Ctrl + Enter or Cmd + Enter sends.</p>
        <Button type="submit" variant="primary" icon={Send} isBusy={reply.isPending}>
          Send reply
        </Button>
      </div>
    </form>
  );
}

function submitOnShortcut(event: KeyboardEvent<HTMLTextAreaElement>): void {
  if (event.key === 'Enter' && (event.ctrlKey || event.metaKey)) {
    event.currentTarget.form?.requestSubmit();
  }
}
