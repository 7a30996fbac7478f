import { z } from 'zod';

import type { Locale } from '../../common/locale.js';
import type { Operator } from '../../config/operator.js';
import { TERMS_VERSION } from '../users/terms-version.js';
import type { LegalPage } from './legal-page.js';
import { renderLegalTemplate } from './legal-template.js';
import { COVER_PAGE } from './texts/cover.js';
import { DELETE_ACCOUNT_PAGE } from './texts/delete-account.js';
import { NOTICE_PAGE } from './texts/notice.js';
import { PRIVACY_PAGE } from './texts/privacy.js';
import { PROHIBITED_ITEMS_PAGE } from './texts/prohibited-items.js';
import { TERMS_PAGE } from './texts/terms.js';

export const pageNameSchema = z.enum([
  'terms',
  'privacy',
  'notice',
  'cover',
  'prohibited-items',
  'delete-account',
]);
type PageName = z.output<typeof pageNameSchema>;

const PAGES: Record<PageName, LegalPage> = {
  terms: TERMS_PAGE,
  privacy: PRIVACY_PAGE,
  notice: NOTICE_PAGE,
  cover: COVER_PAGE,
  'prohibited-items': PROHIBITED_ITEMS_PAGE,
  'delete-account': DELETE_ACCOUNT_PAGE,
};

const OTHER_LANGUAGES = {
  en: { locale: 'fr', name: 'Français' },
  fr: { locale: 'en', name: 'English' },
};

/** A line must not break before French punctuation or a percent sign, or inside guillemets. */
const UNBREAKABLE_SPACE_PATTERN = / (?=[:;?!%»])|(?<=«) /g;

export function renderLegalPage(pageName: PageName, operator: Operator, locale: Locale): string {
  const html = renderLegalTemplate({
    ...PAGES[pageName][locale](operator),
    locale,
    otherLanguage: OTHER_LANGUAGES[locale],
    version: TERMS_VERSION,
    links: pageNameSchema.options.map((name) => ({
      url: `/legal/${name}?lang=${locale}`,
      title: PAGES[name][locale](operator).title,
      isCurrent: name === pageName,
    })),
  });
  return html.replace(/<body>.*/s, (body) => body.replace(UNBREAKABLE_SPACE_PATTERN, '\u00A0'));
}
