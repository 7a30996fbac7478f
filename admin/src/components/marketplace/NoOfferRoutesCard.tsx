import { Route } from 'lucide-react';
import type { ReactNode } from 'react';

import type { RouteCount } from '@api/types.gen';
import { formatNumber } from '@/lib/format';
import { type Column, DataTable } from '../table/DataTable';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';

const TITLE = 'Routes where parcels get no offer';

const COLUMNS: Column<RouteCount>[] = [
  { header: 'From', renderCell: (route) => route.pickupDepartment },
  { header: 'To', renderCell: (route) => route.dropDepartment },
  {
    header: 'Parcels',
    className: 'text-right font-semibold tabular-nums',
    renderCell: (route) => formatNumber(route.parcelCount),
  },
];

export function NoOfferRoutesCard({ routes }: { routes: RouteCount[] }): ReactNode {
  return (
    <Card isFullBleed title={TITLE}>
      {routes.length === 0 ? (
        <EmptyState
          icon={Route}
          tone="success"
          title="None in this period"
          message="No parcel reached 48 hours without an offer."
        />
      ) : (
        <DataTable
          label={TITLE}
          columns={COLUMNS}
          rows={routes}
          getRowKey={(route) => `${route.pickupDepartment} ${route.dropDepartment}`}
        />
      )}
    </Card>
  );
}
