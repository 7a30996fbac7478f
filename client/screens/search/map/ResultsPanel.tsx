import type { UseQueryResult } from '@tanstack/react-query';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SearchResults } from '@api/types.gen';
import { isNetworkError } from '@shared/unanswered-writes';
import { probeServer } from '@/api/connectivity';
import { describeError } from '@/api/errors';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Spinner } from '@/components/Spinner';
import { Column, Row } from '@/components/Stack';
import { SIZES, SPACING } from '@/constants/layout';
import { useSearch } from '@/contexts/SearchContext';
import { useOpenParcelsView } from '@/hooks/useOpenParcelsView';
import { useTranslation } from '@/hooks/useTranslation';
import { useOpenFillTrip } from '../../trips/useOpenFillTrip';
import { ChangeRouteButton } from '../controls/ChangeRouteButton';
import { isRouteRefusal } from '../route-refusal';
import { useEmptyResults } from '../useEmptyResults';
import { FloatingSurface } from './FloatingSurface';

/** The bottom of the map while no parcel is selected: the state of the search and what to do next. */
export function ResultsPanel({ query }: { query: UseQueryResult<SearchResults> }): ReactNode {
  const t = useTranslation();
  const { data: results, error, isPaused, refetch } = query;

  if (results) {
    return results.items.length > 0 ? <ResultActions /> : <EmptyResultsCard />;
  }
  if (isRouteRefusal(error)) {
    return (
      <MessageCard title={t('search.refusedRoute.title')} message={describeError(error, t)}>
        <ChangeRouteButton isCompact />
      </MessageCard>
    );
  }
  if (error || isPaused) {
    const isOffline = isPaused || isNetworkError(error);
    return (
      <MessageCard
        title={t('common.loadFailed')}
        message={isOffline ? t('common.offline.unavailable') : describeError(error, t)}
      >
        <Button
          isCompact
          variant="outline"
          icon="refresh-cw"
          label={t('common.retry')}
          onPress={() => probeServer().then(() => refetch())}
        />
      </MessageCard>
    );
  }
  return (
    <FloatingSurface shape="pill">
      <Row gap="sm" style={styles.progress}>
        <Spinner />
        <AppText variant="label">{t('search.map.searching')}</AppText>
      </Row>
    </FloatingSurface>
  );
}

function ResultActions(): ReactNode {
  const t = useTranslation();
  const openFillTrip = useOpenFillTrip();
  const openResultList = useOpenParcelsView('find');
  const { area, date } = useSearch().search;
  return (
    <Row wrap gap="sm" justify="space-between" style={styles.actions}>
      <FloatingSurface shape="pill">
        <Button
          grow
          isCompact
          variant="surface"
          icon="list"
          label={t('search.map.list')}
          onPress={openResultList}
        />
      </FloatingSurface>
      {area.kind === 'route' && (
        <FloatingSurface shape="pill">
          <Button
            grow
            isCompact
            icon="layers"
            label={t('search.fillTrip')}
            onPress={() => openFillTrip(area.route, date)}
          />
        </FloatingSurface>
      )}
    </Row>
  );
}

function EmptyResultsCard(): ReactNode {
  const { title, message, action } = useEmptyResults();
  return (
    <MessageCard title={title} message={message}>
      <Button isCompact {...action} />
    </MessageCard>
  );
}

interface MessageCardProps extends PropsWithChildren {
  title: string;
  message: string;
}

function MessageCard({ title, message, children }: MessageCardProps): ReactNode {
  return (
    <FloatingSurface shape="card">
      <Card>
        <Column>
          <AppText role="heading" variant="subheading">
            {title}
          </AppText>
          <AppText variant="small" color="muted">
            {message}
          </AppText>
        </Column>
        {children}
      </Card>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  progress: { minHeight: SIZES.touchTarget, flexShrink: 1, paddingHorizontal: SPACING.lg },
  actions: { flexGrow: 1, maxWidth: '100%', pointerEvents: 'box-none' },
});
