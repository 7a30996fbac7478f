import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getShipmentOptions } from '@api/@tanstack/react-query.gen';
import { UNCACHED_QUERY } from '@/api/query-meta';
import { QueryFallback, type QueryStatus } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { useTranslation } from '@/hooks/useTranslation';
import { EditParcelFlow } from './EditParcelFlow';
import { loadInitialDraft } from './load-initial-draft';
import { loadInitialEdit } from './load-initial-edit';
import { NewParcelFlow } from './NewParcelFlow';

/** A form takes its initial values once, so they are neither cached nor refetched. */
const LOAD_ONCE = {
  ...UNCACHED_QUERY,
  staleTime: 'static',
  // A new form, and one that is kept on the phone, open offline.
  networkMode: 'offlineFirst',
} as const;

export function PostParcelScreen({ route }: ScreenProps<'PostParcel'>): ReactNode {
  const { params } = route;
  if (params?.source === 'edit' || params?.source === 'new_dates') {
    return <EditLoader key={params.id} route={route} parcelId={params.id} />;
  }
  return <DraftLoader key={params?.id} route={route} />;
}

function DraftLoader({ route }: Pick<ScreenProps<'PostParcel'>, 'route'>): ReactNode {
  const t = useTranslation();
  const query = useQuery({
    ...LOAD_ONCE,
    queryKey: [{ _id: 'loadInitialDraft' }, route.key, route.params],
    queryFn: () => loadInitialDraft(route.params),
  });
  if (!query.data) {
    return <FallbackScreen title={t('posting.title')} query={query} />;
  }
  return <NewParcelFlow {...query.data} />;
}

interface EditLoaderProps extends Pick<ScreenProps<'PostParcel'>, 'route'> {
  parcelId: string;
}

function EditLoader({ route, parcelId }: EditLoaderProps): ReactNode {
  const t = useTranslation();
  const editQuery = useQuery({
    ...LOAD_ONCE,
    queryKey: [{ _id: 'loadInitialEdit' }, route.key, route.params, parcelId],
    queryFn: () => loadInitialEdit(parcelId, route.params?.source === 'new_dates'),
  });
  const shipmentQuery = useQuery(getShipmentOptions({ path: { parcelId } }));
  if (!editQuery.data || !shipmentQuery.data) {
    const pendingQuery = editQuery.data ? shipmentQuery : editQuery;
    return <FallbackScreen title={t('posting.edit.title')} query={pendingQuery} />;
  }
  return <EditParcelFlow shipment={shipmentQuery.data} edit={editQuery.data} />;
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
