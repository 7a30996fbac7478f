import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameDay } from 'date-fns/isSameDay';

import type { ParcelEvent } from '@api/types.gen';
import { useFormatters } from './useFormatters';
import { useTranslation } from './useTranslation';

const MIN_SHOWN_DELAY_MINUTES = 5;

/** "Today, 10:56", or "Today, 10:56 (received 15:57)" for a handover that waited for a signal. */
export function useEventTimeFormatter({ showsDay = true } = {}): (
  event: Pick<ParcelEvent, 'occurredAt' | 'createdAt'>,
) => string {
  const t = useTranslation();
  const { formatDateTime, formatRelativeDay, formatTime } = useFormatters();

  return ({ occurredAt, createdAt }) => {
    const isReceivedSameDay = isSameDay(createdAt, occurredAt);
    const day = showsDay || !isReceivedSameDay ? `${formatRelativeDay(occurredAt)}, ` : '';
    const time = day + formatTime(occurredAt);
    if (differenceInMinutes(createdAt, occurredAt) < MIN_SHOWN_DELAY_MINUTES) {
      return time;
    }
    const receiptTime = isReceivedSameDay ? formatTime(createdAt) : formatDateTime(createdAt);
    return t('common.receivedAt', { time, receiptTime });
  };
}
