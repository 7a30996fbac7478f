import { usePreferences } from '@/contexts/PreferencesContext';
import { type Translate, TRANSLATORS } from '@/i18n/translate';

export function useTranslation(): Translate {
  return TRANSLATORS[usePreferences().locale];
}
