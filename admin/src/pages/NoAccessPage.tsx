import type { ReactNode } from 'react';

import type { Account } from '@api/types.gen';
import { signOut } from '@/api/session';
import { StandalonePage } from '@/components/layout/StandalonePage';
import { Button } from '@/components/ui/Button';

export function NoAccessPage({ account }: { account: Account }): ReactNode {
  return (
    <StandalonePage
      title="For support agents only"
      message={`${account.email} is not an agent’s account. If you have just joined the team, ask your administrator for access: this page opens as soon as you have it.`}
    >
      <Button onClick={signOut}>Use another account</Button>
    </StandalonePage>
  );
}
