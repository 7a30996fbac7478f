import type { ReactNode } from 'react';

import { requestSignInCode, verifySignInCode } from '@api/sdk.gen';
import { startSession } from '@/api/session';
import { useAction } from '@/hooks/useAction';
import { Button } from '../ui/Button';
import { ErrorNotice } from '../ui/Notice';
import { SixDigitForm } from './SixDigitForm';

export function CodeForm({
  email,
  onChangeEmail,
}: {
  email: string;
  onChangeEmail: () => void;
}): ReactNode {
  const resendMutation = useAction({
    mutationFn: (clientId: string) => requestSignInCode({ body: { email, clientId } }),
    successMessage: 'New code sent',
  });

  async function verifyCode(code: string): Promise<void> {
    const { data } = await verifySignInCode({ body: { email, code, deviceName: 'Back office' } });
    startSession(data.token);
  }

  return (
    <SixDigitForm label="Code" submitLabel="Sign in" onSubmit={verifyCode}>
      <ErrorNotice error={resendMutation.error} />
      <div className="grid gap-2 sm:grid-cols-2">
        <Button onClick={onChangeEmail}>Change e-mail</Button>
        <Button
          isBusy={resendMutation.isPending}
          onClick={() => resendMutation.mutate(crypto.randomUUID())}
        >
          Send a new code
        </Button>
      </div>
    </SixDigitForm>
  );
}
