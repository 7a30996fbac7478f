import type { ReactNode } from 'react';

import type { Marketplace } from '@api/types.gen';
import { formatCents, formatDate, formatMonth } from '@/lib/format';
import { Chart } from './Chart';
import { labelDelays } from './first-offers';

export function MarketplaceCharts({ marketplace }: { marketplace: Marketplace }): ReactNode {
  const { interval, series, firstOffers } = marketplace;
  const formatLabel = interval === 'month' ? formatMonth : formatDate;
  const points = series.map((figures) => ({ ...figures, label: formatLabel(figures.startDate) }));
  return (
    <>
      <Chart
        title={`Parcels by ${interval}`}
        kind="bar"
        points={points}
        series={[
          { name: 'Published', color: 'primary', getValue: (point) => point.publishedCount },
          { name: 'Booked', color: 'success', getValue: (point) => point.bookedCount },
        ]}
      />
      <Chart
        title="Time to the first offer"
        kind="bar"
        points={labelDelays(firstOffers)}
        series={[{ name: 'Parcels', color: 'progress', getValue: (point) => point.parcelCount }]}
      />
      <Chart
        title={`Fees by ${interval}`}
        kind="bar"
        points={points}
        formatValue={formatCents}
        series={[{ name: 'Fees', color: 'success', getValue: (point) => point.feeCents }]}
      />
      <Chart
        title={`Money held at the end of each ${interval}`}
        kind="line"
        points={points}
        formatValue={formatCents}
        series={[
          { name: 'In escrow', color: 'primary', getValue: (point) => point.escrowCents },
          { name: 'Owed', color: 'warning', getValue: (point) => point.owedCents },
        ]}
      />
      <Chart
        title={`Disputes by ${interval}`}
        kind="bar"
        points={points}
        series={[{ name: 'Disputes', color: 'warning', getValue: (point) => point.disputeCount }]}
      />
    </>
  );
}
