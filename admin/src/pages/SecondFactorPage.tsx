import { QRCodeSVG } from 'qrcode.react';
import type { ReactNode } from 'react';

import { verifySecondFactor } from '@api/sdk.gen';
import type { SecondFactor } from '@api/types.gen';
import { signOut } from '@/api/session';
import { StandalonePage } from '@/components/layout/StandalonePage';
import { SixDigitForm } from '@/components/sign-in/SixDigitForm';
import { Button } from '@/components/ui/Button';

const ENROLMENT_TEXTS = {
  title: 'Set up your authenticator',
  message:
    'Agents need a second code to sign in. Scan this with an authenticator app, then enter the code that it shows.',
};
const VERIFICATION_TEXTS = {
  title: 'One more code',
  message:
    'Enter the code for Hayon from your authenticator app. If you have lost it, ask your administrator to reset it.',
};

export function SecondFactorPage({ enrolment }: Pick<SecondFactor, 'enrolment'>): ReactNode {
  return (
    <StandalonePage {...(enrolment ? ENROLMENT_TEXTS : VERIFICATION_TEXTS)}>
      {enrolment && (
        <figure className="flex flex-col items-center gap-3 rounded-2xl bg-page p-4">
          <QRCodeSVG
            value={enrolment.uri}
            title="QR code of your key"
            size={192}
            marginSize={4}
            className="rounded-xl"
          />
          <figcaption className="text-center text-xs text-muted">
            Or type this key:
            <code className="mt-1 block text-sm text-foreground select-all">
              {enrolment.key.replace(/.{4}(?!$)/g, '$& ')}
            </code>
          </figcaption>
        </figure>
      )}
      <SixDigitForm
        label="Authenticator code"
        submitLabel="Continue"
        onSubmit={(code) => verifySecondFactor({ body: { code } })}
      >
        <Button onClick={signOut}>Use another account</Button>
      </SixDigitForm>
    </StandalonePage>
  );
}
