import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { getParcelOptions } from '@api/@tanstack/react-query.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { PickerField } from '@/components/form/PickerField';
import { Icon } from '@/components/Icon';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { QueryFallback } from '@/components/QueryView';
import { Sheet } from '@/components/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { useOwnParcels } from './useOwnParcels';

interface ParcelFieldProps {
  parcelId: string | null;
  onChange: (parcelId: string | null) => void;
}

export function ParcelField({ parcelId, onChange }: ParcelFieldProps): ReactNode {
  const t = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { data: parcel } = useQuery({
    ...getParcelOptions({ path: { parcelId: parcelId ?? '' } }),
    enabled: parcelId !== null,
  });
  return (
    <>
      <PickerField
        isOptional
        icon="package"
        label={t('support.newTicket.parcel')}
        placeholder={t('support.newTicket.chooseParcel')}
        valueText={parcelId ? (parcel?.title ?? t('support.newTicket.chosenParcel')) : undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ParcelSheet
          parcelId={parcelId}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function ParcelSheet({
  parcelId,
  onChange,
  onClose,
}: ParcelFieldProps & { onClose: () => void }): ReactNode {
  const t = useTranslation();
  const { parcels, unloadedQuery } = useOwnParcels();

  function chooseParcel(chosenId: string | null): void {
    onChange(chosenId);
    onClose();
  }

  const emptyState = unloadedQuery ? (
    <QueryFallback query={unloadedQuery} />
  ) : (
    <AppText color="muted">{t('support.newTicket.noParcelsYet')}</AppText>
  );
  return (
    <Sheet
      title={t('support.newTicket.chooseParcel')}
      onClose={onClose}
      footer={
        <Button
          variant="subtle"
          label={t('support.newTicket.noParcel')}
          onPress={() => chooseParcel(null)}
        />
      }
    >
      {parcels.length === 0 && emptyState}
      {parcels.map((parcel) => (
        <Card
          key={parcel.id}
          padding="md"
          isHighlighted={parcel.id === parcelId}
          onPress={() => chooseParcel(parcel.id)}
        >
          <ParcelLine parcel={parcel}>
            {parcel.id === parcelId && <Icon name="check" color="accent" />}
          </ParcelLine>
        </Card>
      ))}
    </Sheet>
  );
}
