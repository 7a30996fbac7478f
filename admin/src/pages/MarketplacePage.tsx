import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { lazy, type ReactNode, Suspense } from 'react';

import { getMarketplaceOptions } from '@api/@tanstack/react-query.gen';
import { PageHeader } from '@/components/layout/PageHeader';
import { EarningsExportCard } from '@/components/marketplace/EarningsExportCard';
import { MarketplaceTotals, TOTALS_GRID_CLASSES } from '@/components/marketplace/MarketplaceTotals';
import { NoOfferRoutesCard } from '@/components/marketplace/NoOfferRoutesCard';
import { PeriodForm } from '@/components/marketplace/PeriodForm';
import { DEFAULT_DAY_COUNT, PERIOD_FILTER, usePeriod } from '@/components/marketplace/usePeriod';
import { SegmentedFilter } from '@/components/table/Filters';
import { QueryView } from '@/components/ui/QueryView';

const TOTAL_COUNT = 8;

// Only this page needs the chart library, so it is a chunk of its own.
const MarketplaceCharts = lazy(async () => ({
  default: (await import('@/components/marketplace/MarketplaceCharts')).MarketplaceCharts,
}));

export function MarketplacePage(): ReactNode {
  const { period, isCustom, setCustomPeriod } = usePeriod();
  const query = useQuery({
    ...getMarketplaceOptions({ query: period }),
    placeholderData: keepPreviousData,
  });
  return (
    <>
      <PageHeader
        title="Marketplace"
        description="How parcels, offers and money are moving."
        actions={
          <SegmentedFilter filter={PERIOD_FILTER} defaultLabel={`${DEFAULT_DAY_COUNT} days`} />
        }
      />
      {isCustom && <PeriodForm period={period} onSubmit={setCustomPeriod} />}
      <QueryView
        query={query}
        skeleton={
          <div className={TOTALS_GRID_CLASSES}>
            {Array.from({ length: TOTAL_COUNT }, (_, index) => (
              <div key={index} className="h-20.5 rounded-2xl border bg-card" />
            ))}
            <div className="col-span-full h-150 rounded-2xl border bg-card" />
          </div>
        }
      >
        {(marketplace) => (
          <div
            aria-busy={query.isPlaceholderData}
            className="flex flex-col gap-4 aria-busy:opacity-60"
          >
            <MarketplaceTotals marketplace={marketplace} />
            <div className="grid gap-4 md:grid-cols-2">
              <Suspense
                fallback={
                  <div aria-busy className="col-span-full h-150 rounded-2xl border bg-card" />
                }
              >
                <MarketplaceCharts marketplace={marketplace} />
              </Suspense>
              <div className="grid min-w-0 md:row-span-2">
                <NoOfferRoutesCard routes={marketplace.noOfferRoutes} />
              </div>
              <EarningsExportCard />
            </div>
          </div>
        )}
      </QueryView>
    </>
  );
}
