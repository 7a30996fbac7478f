import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';

interface RouteFactProps {
  icon: LucideIcon;
  label: string;
  title: string;
  /** Further lines. */
  children: ReactNode;
}

export function RouteFact({ icon: Icon, label, title, children }: RouteFactProps): ReactNode {
  return (
    <div className="flex gap-3">
      <span className="grid size-11 shrink-0 place-items-center rounded-full bg-subtle">
        <Icon size={18} />
      </span>
      <div className="user-text text-muted">
        <h3 className="text-xs font-semibold">{label}</h3>
        <p className="font-semibold text-foreground">{title}</p>
        {children}
      </div>
    </div>
  );
}
