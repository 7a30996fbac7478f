import { createScheduleFormatters, type ScheduleFormatters } from '@/domain/schedule-texts';
import { useFormatters } from './useFormatters';
import { useTranslation } from './useTranslation';

export function useScheduleFormatters(): ScheduleFormatters {
  return createScheduleFormatters(useTranslation(), useFormatters());
}
