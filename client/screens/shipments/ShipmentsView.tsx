import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { TextBox } from '@/components/form/TextBox';
import { GroupHeading } from '@/components/Headings';
import { IconButton } from '@/components/IconButton';
import { PagedList } from '@/components/PagedList';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { DraftCard } from './DraftCard';
import type { ShipmentRow } from './shipment-rows';
import { ShipmentCard } from './ShipmentCard';
import { ShipmentSearchResults } from './ShipmentSearchResults';
import { useLocalDrafts } from './useLocalDrafts';
import { useShipmentRows } from './useShipmentRows';

/** A shorter list is quicker to read than to search. */
const MIN_SEARCHABLE_SHIPMENT_COUNT = 6;
const TYPING_DEBOUNCE_MS = 200;
const MAX_SEARCH_LENGTH = 200;

export function ShipmentsView(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { localDrafts, reloadLocalDrafts } = useLocalDrafts();
  const { rows, query } = useShipmentRows(localDrafts);
  const [typedText, setTypedText] = useState('');
  const [searchText] = useDebounce(typedText.trim(), TYPING_DEBOUNCE_MS);
  const shipmentCount = rows?.filter((row) => row.type === 'shipment').length ?? 0;

  function renderRow(row: ShipmentRow): ReactElement {
    switch (row.type) {
      case 'heading':
        return <GroupHeading title={row.title} />;
      case 'shipment':
        return <ShipmentCard shipment={row.shipment} />;
      case 'draft':
        return <DraftCard draft={row.draft} onDeleted={reloadLocalDrafts} />;
    }
  }

  return (
    <>
      {shipmentCount >= MIN_SEARCHABLE_SHIPMENT_COUNT && (
        <Row gap="xs" style={styles.searchBar}>
          <Column grow>
            <TextBox
              icon="search"
              aria-label={t('shipments.search.label')}
              placeholder={t('shipments.search.label')}
              value={typedText}
              onChangeText={setTypedText}
              maxLength={MAX_SEARCH_LENGTH}
              autoCorrect={false}
              returnKeyType="search"
            />
          </Column>
          {typedText !== '' && (
            <IconButton
              icon="x"
              label={t('shipments.search.clear')}
              onPress={() => setTypedText('')}
            />
          )}
        </Row>
      )}
      {searchText ? (
        <ShipmentSearchResults searchText={searchText} />
      ) : (
        <PagedList
          query={query}
          items={rows}
          getItemKey={(row) => row.key}
          getItemType={(row) => row.type}
          renderItem={renderRow}
          emptyState={
            <EmptyState
              illustration="parcels"
              title={t('shipments.empty.title')}
              message={t('shipments.empty.message')}
            >
              <Button
                icon="plus"
                label={t('shipments.empty.action')}
                onPress={() => navigation.navigate('PostParcel')}
              />
            </EmptyState>
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  searchBar: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
});
