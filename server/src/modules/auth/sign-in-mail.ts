import type { Locale } from '../../common/locale.js';
import type { Mail } from '../../integrations/mail/mailer.js';
import { renderMail } from '../../integrations/mail/render-mail.js';

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

export function createSignInMail(to: string, locale: Locale, code: string): Mail {
  const texts = {
    en: {
      subject: `${code} is your Hayon code`,
      heading: 'Your sign-in code',
      body: `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Never share it: nobody at Hayon will ask for it.\n\nIf you didn't request it, you can ignore this e-mail.`,
    },
    fr: {
      subject: `${code} est votre code Hayon`,
      heading: 'Votre code de connexion',
      body: `Il est valable une fois, pendant ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Ne le partagez jamais\u00A0: personne chez Hayon ne vous le demandera.\n\nSi vous n’avez rien demandé, ignorez cet e-mail.`,
    },
  };
  return renderMail({ to, locale, code, ...texts[locale] });
}
