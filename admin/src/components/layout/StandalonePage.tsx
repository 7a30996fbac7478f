import type { ReactNode } from 'react';

import { Brand } from './Brand';

interface StandalonePageProps {
  title: string;
  message: string;
  children: ReactNode;
}

/** A page without the sidebar. */
export function StandalonePage({ title, message, children }: StandalonePageProps): ReactNode {
  return (
    <main className="flex min-h-dvh flex-col items-center justify-center gap-6 p-4 pb-24">
      <title>{`${title} · Hayon Support`}</title>
      <Brand />
      <div className="flex w-full max-w-md flex-col gap-5 rounded-3xl border bg-card p-8">
        <div>
          <h1 className="text-2xl font-bold tracking-tight">{title}</h1>
          <p className="mt-1.5 wrap-anywhere text-muted">{message}</p>
        </div>
        {children}
      </div>
    </main>
  );
}
