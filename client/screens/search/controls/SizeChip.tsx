import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { SizeClassSchema } from '@api/schemas.gen';
import type { SizeClass } from '@api/types.gen';
import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Divider } from '@/components/Divider';
import { SwitchRow } from '@/components/form/SwitchRow';
import { Notice } from '@/components/Notice';
import { ParcelThumbnail } from '@/components/parcel/ParcelThumbnail';
import { Sheet } from '@/components/Sheet';
import { Column, Row } from '@/components/Stack';
import { SIZES } from '@/constants/layout';
import { useSearch } from '@/contexts/SearchContext';
import type { Search } from '@/domain/search';
import { useAccount } from '@/hooks/useAccount';
import { useTranslation } from '@/hooks/useTranslation';

const PRESETS_BY_SIZE = { S: 'box', M: 'suitcase', L: 'bike', XL: 'wardrobe' } as const;

export function SizeChip(): ReactNode {
  const t = useTranslation();
  const { sizeClasses, fitsVehicle } = useSearch().search;
  const [isOpen, setIsOpen] = useState(false);
  const filterNames = [
    fitsVehicle && t('search.vehicle.label'),
    sizeClasses.length > 0 && t('common.parcel.size', { sizeClass: sizeClasses.join(', ') }),
  ].filter(Boolean);
  return (
    <>
      <Chip
        opensMenu
        label={filterNames.join(' · ') || t('search.size.any')}
        isSelected={filterNames.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <SizeSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function SizeSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTranslation();
  const { search, updateSearch } = useSearch();
  const [selectedSizes, setSelectedSizes] = useState(search.sizeClasses);
  const [fitsVehicle, setFitsVehicle] = useState(search.fitsVehicle);
  const { vehicle } = useAccount();
  const navigation = useNavigation();

  function setSizeSelected(changedSize: SizeClass, isSelected: boolean): void {
    setSelectedSizes(
      SizeClassSchema.enum.filter((size) =>
        size === changedSize ? isSelected : selectedSizes.includes(size),
      ),
    );
  }

  function applyFilters(filters: Pick<Search, 'sizeClasses' | 'fitsVehicle'>): void {
    updateSearch(filters);
    onClose();
  }

  function openVehicleForm(): void {
    onClose();
    navigation.navigate('Vehicle');
  }

  const footer = (
    <Row gap="sm">
      <Button
        grow
        variant="subtle"
        label={t('search.size.any')}
        onPress={() => applyFilters({ sizeClasses: [], fitsVehicle: false })}
      />
      <Button
        grow
        label={t('search.size.apply')}
        onPress={() => applyFilters({ sizeClasses: selectedSizes, fitsVehicle })}
      />
    </Row>
  );
  return (
    <Sheet
      title={t('search.size.title')}
      subtitle={t('search.size.subtitle')}
      footer={footer}
      onClose={onClose}
    >
      {!vehicle && (
        <Notice
          icon="truck"
          message={t('search.vehicle.missing')}
          action={{ label: t('search.vehicle.add'), onPress: openVehicleForm }}
        />
      )}
      <Column>
        {vehicle && (
          <>
            <SwitchRow
              label={t('search.vehicle.label')}
              hint={t('search.vehicle.hint')}
              value={fitsVehicle}
              onChange={setFitsVehicle}
            />
            <Divider />
          </>
        )}
        {SizeClassSchema.enum.map((sizeClass) => (
          <Row key={sizeClass} gap="md">
            <ParcelThumbnail
              photoId={null}
              preset={PRESETS_BY_SIZE[sizeClass]}
              size={SIZES.touchTarget}
            />
            <Column grow>
              <SwitchRow
                label={t('common.parcel.size', { sizeClass })}
                hint={t(`search.size.hints.${sizeClass}`)}
                value={selectedSizes.includes(sizeClass)}
                onChange={(isSelected) => setSizeSelected(sizeClass, isSelected)}
              />
            </Column>
          </Row>
        ))}
      </Column>
    </Sheet>
  );
}
