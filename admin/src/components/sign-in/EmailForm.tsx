import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { requestSignInCode } from '@api/sdk.gen';
import type { CodeRequest } from '@api/types.gen';
import { useRepeatedMutation } from '@shared/unanswered-writes';
import { Button } from '../ui/Button';
import { TextField } from '../ui/Field';
import { ErrorNotice } from '../ui/Notice';

const emailFormSchema = z.object({
  email: z.string().trim().includes('@', 'Enter a full e-mail address.'),
});

interface EmailFormProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailForm({ initialEmail, onCodeSent }: EmailFormProps): ReactNode {
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const requestCodeMutation = useRepeatedMutation({
    mutationFn: (body: CodeRequest) => requestSignInCode({ body }),
    onSuccess: (_, { email }) => onCodeSent(email),
  });

  return (
    <form
      noValidate
      className="flex flex-col gap-4"
      onSubmit={form.handleSubmit(({ email }) =>
        requestCodeMutation.mutate({ email, clientId: crypto.randomUUID() }),
      )}
    >
      <TextField
        label="E-mail"
        type="email"
        autoComplete="email"
        autoFocus
        error={form.formState.errors.email?.message}
        {...form.register('email')}
      />
      <ErrorNotice error={requestCodeMutation.error} />
      <Button type="submit" variant="primary" isBusy={requestCodeMutation.isPending}>
        Send me a code
      </Button>
    </form>
  );
}
