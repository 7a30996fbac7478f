import { type ReactNode, useState } from 'react';

import type { PositionSharing, RouteSheet, StopName } from '@api/types.gen';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Stack';
import { getUserName } from '@/domain/user-name';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsOnline } from '@/hooks/useIsOnline';
import { usePositionSharing } from '@/hooks/usePositionSharing';
import { useTranslation } from '@/hooks/useTranslation';
import { OnTheWaySheet } from './OnTheWaySheet';

interface OnTheWayControlProps {
  sheet: RouteSheet;
  stopName: StopName;
}

/** "I'm on my way" for the next stop, or what the sender sees once the driver has said so. */
export function OnTheWayControl({ sheet, stopName }: OnTheWayControlProps): ReactNode {
  const t = useTranslation();
  const { sharing, stopSharing } = usePositionSharing();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const senderName = getUserName(sheet.sender, t);
  const isOnTheWay = sharing?.parcelId === sheet.id && sharing.stopName === stopName;

  return (
    <>
      {isOnTheWay ? (
        <SharingNotice sharing={sharing} senderName={senderName} />
      ) : (
        <Button
          variant="outline"
          icon="truck"
          label={t('onTheWay.start')}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {isOnTheWay && !sharing.isPositionShared && (
        <Row wrap gap="sm">
          <Button
            grow
            isCompact
            variant="subtle"
            label={t('onTheWay.changeTime')}
            onPress={() => setIsSheetOpen(true)}
          />
          <Button
            grow
            isCompact
            variant="subtle"
            label={t('onTheWay.withdrawTime')}
            onPress={stopSharing}
          />
        </Row>
      )}
      {isSheetOpen && (
        <OnTheWaySheet
          parcelId={sheet.id}
          stopName={stopName}
          senderName={senderName}
          otherTownName={isOnTheWay ? undefined : sharing?.townName}
          startsWithTime={isOnTheWay}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

function SharingNotice({
  sharing,
  senderName: name,
}: {
  sharing: PositionSharing;
  senderName: string;
}): ReactNode {
  const t = useTranslation();
  const { formatTime } = useFormatters();
  const isOnline = useIsOnline();
  const title = t('onTheWay.started');
  if (!sharing.isPositionShared) {
    return (
      <Notice
        tone="success"
        icon="clock"
        title={title}
        message={t('onTheWay.timeShared', { name, time: formatTime(sharing.arrivalAt) })}
      />
    );
  }
  return isOnline ? (
    <Notice
      tone="success"
      icon="radio"
      title={title}
      message={t('onTheWay.positionShared', { name })}
    />
  ) : (
    <Notice tone="warning" icon="wifi-off" message={t('onTheWay.positionPaused', { name })} />
  );
}
