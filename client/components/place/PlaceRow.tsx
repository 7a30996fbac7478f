import type { ReactNode } from 'react';

import type { Place } from '@api/types.gen';
import type { IconName } from '@/constants/icons';
import { AppText } from '../AppText';
import { IconDisc } from '../IconDisc';
import { Column, Row } from '../Stack';
import { Touchable } from '../Touchable';

interface PlaceRowProps {
  place: Place;
  icon: IconName;
  onPress: () => void;
}

export function PlaceRow({ place, icon, onPress }: PlaceRowProps): ReactNode {
  const { label, houseNumber, streetName, localityName, townName, areaCode } = place;
  const nameInTown = streetName ? `${houseNumber ?? ''} ${streetName}`.trim() : localityName;
  return (
    <Touchable aria-label={label} onPress={onPress}>
      <Row gap="md">
        <IconDisc icon={icon} />
        <Column grow>
          <AppText weight="medium">{nameInTown ?? townName}</AppText>
          <AppText variant="small" color="muted">
            {nameInTown ? `${townName} · ${areaCode}` : areaCode}
          </AppText>
        </Column>
      </Row>
    </Touchable>
  );
}
