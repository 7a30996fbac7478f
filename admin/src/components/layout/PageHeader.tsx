import { type ReactNode, useEffect, useRef } from 'react';
import { Link } from 'react-router';

import { readLastSearch } from '@/lib/last-search';

interface PageHeaderProps {
  title: string;
  description?: string;
  breadcrumb?: { listPath: string; listLabel: string; itemLabel: string };
  badges?: ReactNode;
  actions?: ReactNode;
}

export function PageHeader({
  title,
  description,
  breadcrumb,
  badges,
  actions,
}: PageHeaderProps): ReactNode {
  const headingRef = useRef<HTMLHeadingElement>(null);

  // Announces the new page to a screen reader, and lets the Tab key skip the sidebar.
  useEffect(() => {
    headingRef.current?.focus({ preventScroll: true });
  }, []);

  return (
    <div className="flex flex-wrap items-end justify-between gap-4">
      <title>{`${title} · Hayon Support`}</title>
      <div className="flex min-w-0 flex-col gap-0.5 wrap-anywhere">
        {breadcrumb && (
          <nav aria-label="Breadcrumb" className="flex gap-1.5 text-muted">
            <Link
              to={breadcrumb.listPath + readLastSearch(breadcrumb.listPath)}
              className="text-link shrink-0"
            >
              {breadcrumb.listLabel}
            </Link>
            <span aria-hidden>/</span>
            <span>{breadcrumb.itemLabel}</span>
          </nav>
        )}
        <div className="flex flex-wrap items-center gap-2">
          <h1
            ref={headingRef}
            tabIndex={-1}
            className="mr-1 text-2xl font-bold tracking-tight outline-none"
          >
            {title}
          </h1>
          {badges}
        </div>
        {description && <p className="text-muted">{description}</p>}
      </div>
      {actions && <div className="flex flex-wrap gap-2">{actions}</div>}
    </div>
  );
}
