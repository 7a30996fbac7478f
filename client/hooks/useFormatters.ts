import { usePreferences } from '@/contexts/PreferencesContext';
import { createFormatters, type Formatters } from '@/lib/formatters';

const FORMATTERS = { en: createFormatters('en'), fr: createFormatters('fr') };

export function useFormatters(): Formatters {
  return FORMATTERS[usePreferences().locale];
}
