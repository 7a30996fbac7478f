import { openSettings } from 'expo-linking';
import { type ReactNode, useState } from 'react';

import type { StopName, Timestamp } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { IconDisc } from '@/components/IconDisc';
import { Notice } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { useTranslation } from '@/hooks/useTranslation';
import { ArrivalTimeOptions } from './ArrivalTimeOptions';
import { useStartSharing } from './useStartSharing';

const FACTS = [
  { key: 'visible', icon: 'map-pin' },
  { key: 'background', icon: 'smartphone' },
  { key: 'end', icon: 'shield' },
] as const;

interface OnTheWaySheetProps {
  parcelId: string;
  stopName: StopName;
  senderName: string;
  /** The stop to which the driver is on the way now, which this one would replace. */
  otherTownName: string | undefined;
  startsWithTime: boolean;
  onClose: () => void;
}

export function OnTheWaySheet({
  parcelId,
  stopName,
  senderName: name,
  otherTownName,
  startsWithTime,
  onClose,
}: OnTheWaySheetProps): ReactNode {
  const t = useTranslation();
  const { sharePosition, shareTime, isBusy, failure } = useStartSharing(
    parcelId,
    stopName,
    onClose,
  );
  const [prefersTime, setPrefersTime] = useState(startsWithTime);
  const [arrivalAt, setArrivalAt] = useState<Timestamp>();
  const isChoosingTime = prefersTime || failure !== undefined;
  const settingsAction = { label: t('common.openSettings'), onPress: openSettings };

  const footer = isChoosingTime ? (
    <>
      <Button
        label={t('onTheWay.sendTime')}
        disabled={!arrivalAt}
        isBusy={isBusy}
        onPress={() => arrivalAt && shareTime(arrivalAt)}
      />
      <Button
        variant="text"
        label={t('onTheWay.sharePosition')}
        disabled={isBusy}
        onPress={sharePosition}
      />
    </>
  ) : (
    <>
      <Button
        icon="radio"
        label={t('onTheWay.sharePosition')}
        isBusy={isBusy}
        onPress={sharePosition}
      />
      <Button
        variant="text"
        label={t('onTheWay.giveTime')}
        disabled={isBusy}
        onPress={() => setPrefersTime(true)}
      />
    </>
  );

  return (
    <Sheet
      title={t(isChoosingTime ? 'onTheWay.timeTitle' : 'onTheWay.title', { name })}
      footer={footer}
      onClose={onClose}
    >
      {failure && (
        <Notice
          tone="warning"
          icon="navigation"
          message={t(`onTheWay.failures.${failure}`)}
          action={failure === 'denied' ? settingsAction : undefined}
        />
      )}
      {isChoosingTime ? (
        <ArrivalTimeOptions value={arrivalAt} onChange={setArrivalAt} />
      ) : (
        FACTS.map(({ key, icon }) => (
          <Row key={key} gap="md">
            <IconDisc icon={icon} size={36} />
            <AppText grow variant="small">
              {t(`onTheWay.facts.${key}`, { name })}
            </AppText>
          </Row>
        ))
      )}
      {otherTownName !== undefined && (
        <Notice icon="repeat" message={t('onTheWay.replaces', { town: otherTownName })} />
      )}
    </Sheet>
  );
}
