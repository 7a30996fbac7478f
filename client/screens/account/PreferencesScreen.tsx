import type { ReactNode } from 'react';

import { Field } from '@/components/form/Field';
import { OptionCard } from '@/components/form/OptionCard';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useTranslation } from '@/hooks/useTranslation';

const LANGUAGES = ['system', 'en', 'fr'] as const;

const APPEARANCES = [
  { appearance: 'system', icon: 'smartphone' },
  { appearance: 'light', icon: 'sun' },
  { appearance: 'dark', icon: 'moon' },
] as const;

export function PreferencesScreen(): ReactNode {
  const t = useTranslation();
  const { preferences, updatePreferences } = usePreferences();

  return (
    <Screen isForm header={<ScreenHeader title={t('account.menu.preferences')} />}>
      <ScreenBody gap="xxl">
        <Field
          label={t('account.preferences.language')}
          hint={t('account.preferences.languageHint')}
        >
          <Column gap="sm" role="radiogroup">
            {LANGUAGES.map((language) => (
              <OptionCard
                key={language}
                icon={language === 'system' ? 'smartphone' : 'globe'}
                label={t(`account.preferences.languages.${language}`)}
                isSelected={preferences.language === language}
                onPress={() => updatePreferences({ language })}
              />
            ))}
          </Column>
        </Field>
        <Field label={t('account.preferences.appearance')}>
          <Column gap="sm" role="radiogroup">
            {APPEARANCES.map(({ appearance, icon }) => (
              <OptionCard
                key={appearance}
                icon={icon}
                label={t(`account.preferences.appearances.${appearance}`)}
                isSelected={preferences.appearance === appearance}
                onPress={() => updatePreferences({ appearance })}
              />
            ))}
          </Column>
        </Field>
      </ScreenBody>
    </Screen>
  );
}
