import { zodResolver } from '@hookform/resolvers/zod';
import type { LucideIcon } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import type { ReasonForm } from '@api/types.gen';
import { useAction } from '@/hooks/useAction';
import { reasonFormSchema } from '@/lib/field-schemas';
import { Button } from './Button';
import { Dialog, DialogActions } from './Dialog';
import { TextAreaField } from './Field';
import { ErrorNotice } from './Notice';
import { useToast } from './Toast';

interface ReasonDialogProps<Precondition> {
  /** Labels the button that opens the dialog, and the one that confirms. */
  label: string;
  icon: LucideIcon;
  title: string;
  consequence: string;
  reasonHint?: string;
  successMessage: string;
  isDestructive?: boolean;
  /** What the agent sees. `onConfirm` gets it as it was when the dialog opened. */
  precondition?: { value: Precondition; conflictMessage: string };
  onConfirm: (form: ReasonForm, precondition: Precondition | undefined) => Promise<unknown>;
  /** Further fields, above the reason. */
  children?: ReactNode;
}

/** A button for an audited action. It states the consequence and asks for a reason first. */
export function ReasonDialog<Precondition>({
  label,
  icon,
  title,
  consequence,
  reasonHint = 'Kept in the audit log. Only agents can read it.',
  successMessage,
  isDestructive = false,
  precondition,
  onConfirm,
  children,
}: ReasonDialogProps<Precondition>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [seenPrecondition, setSeenPrecondition] = useState(precondition);
  const showToast = useToast();
  const form = useForm({ resolver: zodResolver(reasonFormSchema), defaultValues: { reason: '' } });
  const confirmMutation = useAction({
    mutationFn: (values: ReasonForm) => onConfirm(values, seenPrecondition?.value),
    successMessage,
    onSuccess: () => {
      setIsOpen(false);
      form.reset();
    },
    onConflict:
      seenPrecondition &&
      (() => {
        setIsOpen(false);
        showToast({ message: seenPrecondition.conflictMessage, isError: true });
      }),
  });

  function handleOpenChange(isOpening: boolean): void {
    setIsOpen(isOpening);
    if (isOpening && !confirmMutation.isPending) {
      setSeenPrecondition(precondition);
      confirmMutation.reset();
    }
  }

  return (
    <Dialog
      open={isOpen}
      onOpenChange={handleOpenChange}
      title={title}
      description={consequence}
      trigger={
        <Button icon={icon} variant={isDestructive ? 'dangerOutline' : 'secondary'}>
          {label}
        </Button>
      }
    >
      <form
        className="flex flex-col gap-4"
        onSubmit={form.handleSubmit((values) => confirmMutation.mutate(values))}
      >
        {children}
        <TextAreaField
          label="Reason"
          hint={reasonHint}
          error={form.formState.errors.reason?.message}
          {...form.register('reason')}
        />
        <ErrorNotice error={confirmMutation.error} />
        <DialogActions>
          <Button
            type="submit"
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={confirmMutation.isPending}
          >
            {label}
          </Button>
        </DialogActions>
      </form>
    </Dialog>
  );
}
