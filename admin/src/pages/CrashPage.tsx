import type { ReactNode } from 'react';

import { StandalonePage } from '@/components/layout/StandalonePage';
import { Button } from '@/components/ui/Button';

export function CrashPage(): ReactNode {
  return (
    <StandalonePage
      title="Something went wrong"
      message="This page stopped working. Your unsent replies are kept."
    >
      <Button variant="primary" onClick={() => window.location.reload()}>
        Reload the page
      </Button>
    </StandalonePage>
  );
}
