import { MARKET_TIME_ZONE } from '../../common/calendar.js';

const TIME_FORMAT = new Intl.DateTimeFormat('fr-FR', {
  timeStyle: 'short',
  timeZone: MARKET_TIME_ZONE,
});

/** "11:45", in both languages. */
export function formatMarketTime(instant: Date): string {
  return TIME_FORMAT.format(instant);
}
