import type { Locale } from '../../common/locale.js';
import type { Mail } from '../../integrations/mail/mailer.js';
import { renderMail } from '../../integrations/mail/render-mail.js';

export const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

const IGNORE_ADVICE = {
  en: "If you didn't request it, you can ignore this e-mail.",
  fr: 'Si vous n’avez rien demandé, ignorez cet e-mail.',
};

const TEXTS_BY_PURPOSE = {
  sign_in: {
    heading: { en: 'Your sign-in code', fr: 'Votre code de connexion' },
    advice: IGNORE_ADVICE,
  },
  fresh_code: {
    heading: { en: "Confirm that it's you", fr: 'Confirmez que c’est bien vous' },
    advice: {
      en: "It lets you change your payout account or your e-mail. If you didn't request it, someone else is signed in as you: open Account, then Devices, and sign the others out.",
      fr: 'Il permet de changer de compte bancaire ou d’e-mail. Si vous n’avez rien demandé, quelqu’un utilise votre compte\u00A0: ouvrez Compte, puis Appareils, et déconnectez les autres.',
    },
  },
  new_email: {
    heading: { en: 'Confirm your new e-mail', fr: 'Confirmez votre nouvel e-mail' },
    advice: IGNORE_ADVICE,
  },
};

export interface CodeRecipient {
  email: string;
  locale: Locale;
  purpose: keyof typeof TEXTS_BY_PURPOSE;
}

export function createCodeMail({ email, locale, purpose }: CodeRecipient, code: string): Mail {
  const { heading, advice } = TEXTS_BY_PURPOSE[purpose];
  const texts = {
    en: {
      subject: `${code} is your Hayon code`,
      body: `It works once, for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Never share it: nobody at Hayon will ask for it.\n\n${advice.en}`,
    },
    fr: {
      subject: `${code} est votre code Hayon`,
      body: `Il est valable une fois, pendant ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Ne le partagez jamais\u00A0: personne chez Hayon ne vous le demandera.\n\n${advice.fr}`,
    },
  };
  return renderMail({ to: email, locale, code, heading: heading[locale], ...texts[locale] });
}

export interface EmailChangeNotice {
  previousEmail: string;
  newEmail: string;
  locale: Locale;
}

export function createEmailChangeMail(
  { previousEmail, newEmail, locale }: EmailChangeNotice,
  supportEmail: string,
): Mail {
  const { heading, body } = {
    en: {
      heading: 'Your Hayon e-mail has changed',
      body: `You now sign in with ${newEmail}, and we no longer write to this address.\n\nIf it wasn't you, write to ${supportEmail} straight away.`,
    },
    fr: {
      heading: 'Votre e-mail Hayon a changé',
      body: `Vous vous connectez désormais avec ${newEmail}, et nous n’écrirons plus à cette adresse.\n\nSi ce n’était pas vous, écrivez sans attendre à ${supportEmail}.`,
    },
  }[locale];
  return renderMail({ to: previousEmail, locale, subject: heading, heading, body });
}
