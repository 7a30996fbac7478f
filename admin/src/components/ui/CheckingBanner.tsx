import { LoaderCircle } from 'lucide-react';
import type { ReactNode } from 'react';

import { useIsCheckingWrite } from '@shared/unanswered-writes';

/** Stays over every page for as long as the outcome of a write is unknown. */
export function CheckingBanner(): ReactNode {
  return useIsCheckingWrite() ? (
    <p
      role="status"
      aria-live="polite"
      className="fixed top-6 left-1/2 z-30 flex -translate-x-1/2 items-center gap-2.5 rounded-xl bg-foreground px-4 py-3 font-medium text-page"
    >
      <LoaderCircle size={18} className="motion-safe:animate-spin" />
      Checking whether that went through…
    </p>
  ) : null;
}
