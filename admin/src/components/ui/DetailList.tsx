import type { ReactNode } from 'react';

export function DetailList({ children }: { children: ReactNode }): ReactNode {
  return <dl className="flex flex-col gap-2">{children}</dl>;
}

interface DetailProps {
  label: string;
  /** A smaller line under `label`. */
  note?: string;
  children: ReactNode;
}

export function Detail({ label, note, children }: DetailProps): ReactNode {
  return (
    <div className="grid grid-cols-[auto_auto] items-baseline justify-between gap-4">
      <dt className="min-w-14 wrap-anywhere text-muted">
        {label}
        {note && <span className="block text-xs">{note}</span>}
      </dt>
      <dd className="text-right font-semibold wrap-anywhere">{children}</dd>
    </div>
  );
}
