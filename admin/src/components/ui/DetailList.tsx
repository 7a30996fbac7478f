import type { ReactNode } from 'react';

export function DetailList({ children }: { children: ReactNode }): ReactNode {
  return <dl className="flex flex-col gap-2">{children}</dl>;
}

export function Detail({ label, children }: { label: ReactNode; children: ReactNode }): ReactNode {
  return (
    <div className="grid grid-cols-[auto_auto] justify-between gap-4">
      <dt className="min-w-14 wrap-anywhere text-muted">{label}</dt>
      <dd className="text-right font-semibold wrap-anywhere">{children}</dd>
    </div>
  );
}
