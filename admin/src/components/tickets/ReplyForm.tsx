import { zodResolver } from '@hookform/resolvers/zod';
import { Send } from 'lucide-react';
import type { ChangeEvent, KeyboardEvent, ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { answerTicket } from '@api/sdk.gen';
import type { Account, TicketAnswerForm } from '@api/types.gen';
import { isConflict } from '@/api/errors';
import { useAction } from '@/hooks/useAction';
import { deleteDraft, readDraft, saveDraft } from '@/lib/drafts';
import { messageFormSchema } from '@/lib/field-schemas';
import { formatUserName } from '@/lib/format';
import { Button } from '../ui/Button';
import { TextAreaField } from '../ui/Field';
import { ErrorNotice, Notice } from '../ui/Notice';
import { useLastReadMessageId } from './useTicketMessages';

export function ReplyForm({ ticketId, user }: { ticketId: string; user: Account }): ReactNode {
  const lastReadMessageId = useLastReadMessageId(ticketId);
  const form = useForm({
    resolver: zodResolver(messageFormSchema),
    defaultValues: { body: readDraft<TicketAnswerForm>(ticketId).body ?? '' },
  });
  const replyMutation = useAction({
    mutationFn: (body: TicketAnswerForm) => answerTicket({ path: { ticketId }, body }),
    successMessage: 'Reply sent',
    onSuccess: () => {
      deleteDraft(ticketId);
      form.reset({ body: '' });
    },
    onConflict: () =>
      saveDraft(ticketId, { ...readDraft(ticketId), expectedLastMessageId: undefined }),
  });

  /**
   * The draft is the whole request. Its `clientId` names this version of the text, so that a resend
   * after a reload stores nothing, and its precondition is the thread at the first keystroke.
   */
  function buildRequest(body: string): TicketAnswerForm {
    return { expectedLastMessageId: lastReadMessageId, ...readDraft(ticketId), body };
  }

  function handleChange({ target }: ChangeEvent<HTMLTextAreaElement>): void {
    if (target.value === '') {
      deleteDraft(ticketId);
    } else {
      saveDraft(ticketId, { ...buildRequest(target.value), clientId: crypto.randomUUID() });
    }
  }

  return (
    <form
      className="flex flex-col gap-3 border-t p-4"
      onSubmit={form.handleSubmit(({ body }) => replyMutation.mutate(buildRequest(body)))}
    >
      <TextAreaField
        label={`Reply to ${formatUserName(user)}`}
        hint={user.locale === 'fr' ? 'They use Hayon in French.' : undefined}
        error={form.formState.errors.body?.message}
        lang={user.locale}
        readOnly={replyMutation.isPending}
        onKeyDown={submitOnShortcut}
        {...form.register('body', { onChange: handleChange })}
      />
      {isConflict(replyMutation.error) ? (
        <Notice tone="warning">
          Not sent: a new message arrived while you were writing. Read it, then send again.
        </Notice>
      ) : (
        <ErrorNotice error={replyMutation.error} />
      )}
      <div className="flex items-center justify-between gap-4">
        <p className="text-xs text-muted">Ctrl + Enter or Cmd + Enter sends.</p>
        <Button type="submit" variant="primary" icon={Send} isBusy={replyMutation.isPending}>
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
