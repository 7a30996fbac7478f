import { type ReactNode, useState } from 'react';

import { StandalonePage } from '@/components/layout/StandalonePage';
import { CodeForm } from '@/components/sign-in/CodeForm';
import { EmailForm } from '@/components/sign-in/EmailForm';
import { Notice } from '@/components/ui/Notice';

export function SignInPage({ isSessionExpired }: { isSessionExpired: boolean }): ReactNode {
  const [{ email, isCodeSent }, setStep] = useState({ email: '', isCodeSent: false });

  return isCodeSent ? (
    <StandalonePage
      title="Check your inbox"
      message={`We sent a 6-digit code to ${email}. It works for 10 minutes.`}
    >
      <CodeForm email={email} onChangeEmail={() => setStep({ email, isCodeSent: false })} />
    </StandalonePage>
  ) : (
    <StandalonePage title="Sign in" message="For Hayon’s support team. We’ll e-mail you a code.">
      {isSessionExpired && (
        <Notice tone="warning">Your session has ended. Sign in to carry on.</Notice>
      )}
      <EmailForm
        initialEmail={email}
        onCodeSent={(sentEmail) => setStep({ email: sentEmail, isCodeSent: true })}
      />
    </StandalonePage>
  );
}
