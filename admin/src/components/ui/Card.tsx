import type { ReactNode } from 'react';

interface CardProps {
  title?: string;
  /** Sits opposite the title. */
  action?: ReactNode;
  /** For a table or tabs, which reach the card's edges. */
  isFullBleed?: boolean;
  children: ReactNode;
}

export function Card({ title, action, isFullBleed = false, children }: CardProps): ReactNode {
  return (
    <section aria-label={title} className="min-w-0 overflow-clip rounded-2xl border bg-card">
      {title && (
        <div className="flex items-center justify-between gap-4 px-4 pt-4 pb-3">
          <h2 className="text-base font-semibold">{title}</h2>
          {action}
        </div>
      )}
      {isFullBleed ? (
        children
      ) : (
        <div className="flex flex-col gap-3 px-4 pb-4 first:pt-4">{children}</div>
      )}
    </section>
  );
}
