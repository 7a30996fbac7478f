import { useQuery } from '@tanstack/react-query';
import {
  ChartColumn,
  CreditCard,
  Inbox,
  LayoutGrid,
  List,
  type LucideIcon,
  Package,
  TriangleAlert,
  Users,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';

import { getOverviewOptions } from '@api/@tanstack/react-query.gen';
import type { Account } from '@api/types.gen';
import { signOut } from '@/api/session';
import { formatUserName } from '@/lib/format';
import { Avatar } from '../users/Avatar';
import { Brand } from './Brand';

export function Sidebar({ agent }: { agent: Account }): ReactNode {
  const { data: counts } = useQuery(getOverviewOptions());
  const paymentIssueCount =
    counts &&
    counts.refusedCaptureCount +
      counts.refusedRefundCount +
      counts.refusedPayoutCount +
      counts.openChargebackCount;

  return (
    <header className="flex shrink-0 justify-between gap-5 bg-card p-4 max-lg:flex-wrap max-lg:border-b lg:sticky lg:top-0 lg:h-dvh lg:w-60 lg:flex-col lg:overflow-y-auto lg:border-r">
      <Brand />
      <nav
        aria-label="Main"
        className="flex w-full grow max-lg:order-last max-lg:flex-wrap lg:flex-col"
      >
        <SidebarLink to="/" icon={LayoutGrid} label="Overview" />
        <SidebarLink to="/tickets" icon={Inbox} label="Tickets" count={counts?.openTicketCount} />
        <SidebarLink
          to="/disputes"
          icon={TriangleAlert}
          label="Disputes"
          count={counts?.openDisputeCount}
        />
        <SidebarLink to="/parcels" icon={Package} label="Parcels" />
        <SidebarLink to="/payments" icon={CreditCard} label="Payments" count={paymentIssueCount} />
        <SidebarLink to="/users" icon={Users} label="Users" />
        <SidebarLink to="/marketplace" icon={ChartColumn} label="Marketplace" />
        <SidebarLink to="/audit-log" icon={List} label="Audit log" />
      </nav>
      <div className="flex min-w-0 items-center gap-3">
        <Avatar user={agent} tone="progress" />
        <div className="min-w-0">
          <p className="truncate text-base font-semibold">{formatUserName(agent)}</p>
          <button type="button" onClick={signOut} className="rounded-sm text-muted hover:underline">
            Sign out
          </button>
        </div>
      </div>
    </header>
  );
}

interface SidebarLinkProps {
  to: string;
  icon: LucideIcon;
  label: string;
  count?: number;
}

function SidebarLink({ to, icon: Icon, label, count = 0 }: SidebarLinkProps): ReactNode {
  return (
    <NavLink
      to={to}
      className="flex min-h-11 items-center gap-3 rounded-lg px-3 font-medium hover:bg-subtle aria-[current=page]:bg-primary-button aria-[current=page]:text-on-button"
    >
      <Icon size={18} />
      <span className="grow">{label}</span>
      {count > 0 && (
        <span className="min-w-5 rounded-full bg-danger-button px-1.5 text-center text-xs/5 font-semibold text-on-button">
          {count}
          <span className="sr-only"> waiting</span>
        </span>
      )}
    </NavLink>
  );
}
