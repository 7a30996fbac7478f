import { createBrowserRouter } from 'react-router';

import { SessionGuard } from './components/layout/SessionGuard';
import { AuditLogPage } from './pages/AuditLogPage';
import { CrashPage } from './pages/CrashPage';
import { DisputePage } from './pages/DisputePage';
import { DisputesPage } from './pages/DisputesPage';
import { MarketplacePage } from './pages/MarketplacePage';
import { NotFoundPage } from './pages/NotFoundPage';
import { OverviewPage } from './pages/OverviewPage';
import { ParcelPage } from './pages/ParcelPage';
import { ParcelsPage } from './pages/ParcelsPage';
import { PaymentsPage } from './pages/PaymentsPage';
import { TicketPage } from './pages/TicketPage';
import { TicketsPage } from './pages/TicketsPage';
import { UserPage } from './pages/UserPage';
import { UsersPage } from './pages/UsersPage';

export const router = createBrowserRouter(
  [
    {
      Component: SessionGuard,
      ErrorBoundary: CrashPage,
      children: [
        { index: true, Component: OverviewPage },
        { path: 'tickets', Component: TicketsPage },
        { path: 'tickets/:ticketId', Component: TicketPage },
        { path: 'disputes', Component: DisputesPage },
        { path: 'disputes/:parcelId', Component: DisputePage },
        { path: 'parcels', Component: ParcelsPage },
        { path: 'parcels/:parcelId', Component: ParcelPage },
        { path: 'payments', Component: PaymentsPage },
        { path: 'users', Component: UsersPage },
        { path: 'users/:userId', Component: UserPage },
        { path: 'marketplace', Component: MarketplacePage },
        { path: 'audit-log', Component: AuditLogPage },
        { path: '*', Component: NotFoundPage },
      ],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
