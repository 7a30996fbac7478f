import { addMinutes } from 'date-fns/addMinutes';
import { roundToNearestMinutes } from 'date-fns/roundToNearestMinutes';
import { type ReactNode, useState } from 'react';

import type { Timestamp } from '@api/types.gen';
import { getServerTime } from '@/api/server-time';
import { ChoiceGrid } from '@/components/schedule/ChoiceGrid';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { formatDuration } from '@/lib/formatters';

const DELAYS_IN_MINUTES = [15, 30, 45, 60, 90, 120, 150, 180, 240, 300, 360, 480];

interface ArrivalTimeOptionsProps {
  value: Timestamp | undefined;
  onChange: (arrivalAt: Timestamp) => void;
}

export function ArrivalTimeOptions({ value, onChange }: ArrivalTimeOptionsProps): ReactNode {
  const t = useTranslation();
  const { formatTime } = useFormatters();
  const [startTime] = useState(() => roundToNearestMinutes(getServerTime(), { nearestTo: 5 }));
  const options = DELAYS_IN_MINUTES.map((minuteCount) => {
    const arrivalAt = addMinutes(startTime, minuteCount).toISOString();
    return { value: arrivalAt, label: formatTime(arrivalAt), detail: formatDuration(minuteCount) };
  });
  return (
    <ChoiceGrid
      label={t('onTheWay.timeTitle')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
