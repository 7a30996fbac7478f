import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { describeError } from '@/api/errors';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';

const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/\D/g, ''))
    .length(6, 'Enter the 6 digits.'),
});

interface SixDigitFormProps {
  label: string;
  submitLabel: string;
  onSubmit: (code: string) => Promise<unknown>;
  /** Further actions, under the button. */
  children: ReactNode;
}

export function SixDigitForm({
  label,
  submitLabel,
  onSubmit,
  children,
}: SixDigitFormProps): ReactNode {
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const verifyMutation = useMutation({
    mutationFn: onSubmit,
    onError: (error) =>
      form.setError('code', { message: describeError(error) }, { shouldFocus: true }),
  });

  return (
    <form
      className="flex flex-col gap-4"
      onSubmit={form.handleSubmit(({ code }) => verifyMutation.mutate(code))}
    >
      <TextField
        label={label}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="text-center text-2xl font-semibold tracking-[0.3em] tabular-nums"
        error={form.formState.errors.code?.message}
        {...form.register('code')}
      />
      <Button type="submit" variant="primary" isBusy={verifyMutation.isPending}>
        {submitLabel}
      </Button>
      {children}
    </form>
  );
}
