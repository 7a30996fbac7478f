import { I18n } from 'i18n-js';

import type { Locale } from '@api/types.gen';
import { en } from './en';
import { fr } from './fr';

/** The dotted path of each text. An object with `one` and `other` is one text, chosen by `count`. */
type TextPaths<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string | { one: string; other: string }
    ? Key
    : `${Key}.${TextPaths<Texts[Key]>}`;
}[keyof Texts & string];

export type TextKey = TextPaths<typeof en>;
export type Translate = (key: TextKey, values?: Record<string, string | number>) => string;

const i18n = new I18n({ en, fr });
i18n.pluralization.register('fr', (_, count) => [count < 2 ? 'one' : 'other']);

export const TRANSLATORS: Record<Locale, Translate> = {
  en: (key, values) => i18n.t(key, { ...values, locale: 'en' }),
  fr: (key, values) => i18n.t(key, { ...values, locale: 'fr' }),
};
