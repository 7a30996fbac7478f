import type { ReactNode } from 'react';

import logoUrl from '@/assets/logo.svg';

export function Brand(): ReactNode {
  return (
    <p className="flex items-center gap-2">
      <img src={logoUrl} alt="" className="size-8" />
      <span className="text-xl font-bold text-primary">Hayon</span>
      <span className="text-muted">Support</span>
    </p>
  );
}
