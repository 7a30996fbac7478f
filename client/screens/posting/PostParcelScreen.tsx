import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getParcelContentOptions, getShipmentOptions } from '@api/@tanstack/react-query.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { QueryFallback, type QueryStatus } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { useTranslation } from '@/hooks/useTranslation';
import { createDefaultWindow } from './date-window';
import { EditParcelFlow } from './EditParcelFlow';
import { loadInitialDraft } from './load-initial-draft';
import { NewParcelFlow } from './NewParcelFlow';

/** A form takes its initial values once, so they are neither cached nor refetched. */
const FETCH_ONCE = { ...UNCACHED_QUERY, staleTime: 'static' } as const;

export function PostParcelScreen({ route }: ScreenProps<'PostParcel'>): ReactNode {
  const { params } = route;
  if (params?.source === 'edit' || params?.source === 'new_dates') {
    const needsNewDates = params.source === 'new_dates';
    return <ParcelLoader key={params.id} parcelId={params.id} needsNewDates={needsNewDates} />;
  }
  return <DraftLoader key={params?.id} route={route} />;
}

function DraftLoader({ route }: Pick<ScreenProps<'PostParcel'>, 'route'>): ReactNode {
  const t = useTranslation();
  const query = useQuery({
    ...FETCH_ONCE,
    queryKey: [{ _id: 'loadInitialDraft' }, route.key, route.params],
    queryFn: () => loadInitialDraft(route.params),
    // A new form and a draft kept on the phone open offline.
    networkMode: 'offlineFirst',
  });
  if (!query.data) {
    return <FallbackScreen title={t('posting.title')} query={query} />;
  }
  return <NewParcelFlow {...query.data} />;
}

interface ParcelLoaderProps {
  parcelId: string;
  needsNewDates: boolean;
}

function ParcelLoader({ parcelId, needsNewDates }: ParcelLoaderProps): ReactNode {
  const t = useTranslation();
  const contentQuery = useQuery({
    ...getParcelContentOptions({ path: { parcelId } }),
    ...FETCH_ONCE,
  });
  const shipmentQuery = useQuery(getShipmentOptions({ path: { parcelId } }));
  const content = contentQuery.data;
  if (!content || !shipmentQuery.data) {
    const pendingQuery = content ? shipmentQuery : contentQuery;
    return <FallbackScreen title={t('posting.edit.title')} query={pendingQuery} />;
  }
  return (
    <EditParcelFlow
      shipment={shipmentQuery.data}
      publishedContent={content}
      initialChanges={needsNewDates ? { ...createDefaultWindow(content), step: 'dates' } : {}}
    />
  );
}

function FallbackScreen({ title, query }: { title: string; query: QueryStatus }): ReactNode {
  return (
    <Screen isForm header={<ScreenHeader title={title} isClosable />}>
      <ScreenBody>
        <QueryFallback query={query} />
      </ScreenBody>
    </Screen>
  );
}
