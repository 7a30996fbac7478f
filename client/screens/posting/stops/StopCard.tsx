import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import type { SavedAddress, StopName } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconDisc } from '@/components/IconDisc';
import { Row } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { SwitchField } from '../SwitchField';
import { matchesSavedAddress, type StopValues } from './stop-form';
import { StopFields } from './StopFields';

interface StopCardProps {
  stopName: StopName;
  savedAddresses: SavedAddress[];
}

/** The details of one end, once its place is chosen. */
export function StopCard({ stopName, savedAddresses }: StopCardProps): ReactNode {
  const t = useTranslation();
  const { control } = useFormContext<StopValues>();
  const stop = useWatch({ control, name: stopName });
  if (!stop.townName) {
    return null;
  }
  return (
    <Card style={{ paddingBottom: SPACING.xs }}>
      <Row gap="sm">
        <IconDisc icon={stopName === 'pickup' ? 'package' : 'flag'} size={32} />
        <AppText grow role="heading" variant="subheading">
          {`${t(`posting.addresses.${stopName}`)} · ${stop.townName}`}
        </AppText>
      </Row>
      <StopFields path={stopName}>
        {!savedAddresses.some((address) => matchesSavedAddress(stop, address)) && (
          <SwitchField
            control={control}
            name={`${stopName}.shouldSaveAddress`}
            label={t('posting.addresses.save')}
          />
        )}
      </StopFields>
    </Card>
  );
}
