import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { requestSignInCode, verifySignInCode } from '@api/sdk.gen';
import { describeError } from '@/api/errors';
import { startSession } from '@/api/session';
import { useAction } from '@/hooks/useAction';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { ErrorNotice } from '../ui/Notice';

const codeFormSchema = z.object({
  code: z
    .string()
    .overwrite((code) => code.replace(/\D/g, ''))
    .length(6, 'Enter the 6 digits from the e-mail.'),
});

export function CodeForm({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactNode {
  const form = useForm({ resolver: zodResolver(codeFormSchema), defaultValues: { code: '' } });
  const verification = useMutation({
    mutationFn: (code: string) => verifySignInCode({ body: { email, code } }),
    onSuccess: ({ data }) => startSession(data.token),
    onError: (error) =>
      form.setError('code', { message: describeError(error) }, { shouldFocus: true }),
  });
  const resend = useAction({
    mutationFn: () => requestSignInCode({ body: { email } }),
    successMessage: 'New code sent',
  });

  return (
    <form
      className="flex flex-col gap-4"
      onSubmit={form.handleSubmit(({ code }) => verification.mutate(code))}
    >
      <TextField
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="text-center text-2xl font-semibold tracking-[0.3em] tabular-nums"
        error={form.formState.errors.code?.message}
        {...form.register('code')}
      />
      <ErrorNotice error={resend.error} />
      <Button type="submit" variant="primary" isBusy={verification.isPending}>
        Sign in
      </Button>
      <div className="grid gap-2 sm:grid-cols-2">
        <Button onClick={onChangeEmail}>Change e-mail</Button>
        <Button isBusy={resend.isPending} onClick={() => resend.mutate()}>
          Send a new code
        </Button>
      </div>
    </form>
  );
}
