import Handlebars from 'handlebars';

import { type Locale, TAGLINE } from '../../common/locale.js';
import type { Mail } from './mailer.js';

interface MailContent {
  to: string;
  locale: Locale;
  subject: string;
  heading: string;
  body: string;
  code?: string;
  parcelReference?: string;
}

const REFERENCE_LABELS: Record<Locale, string> = {
  en: 'Parcel reference',
  fr: 'Référence du colis',
};

/** Handlebars escapes each value, so users' text stays text. */
const renderHtml = Handlebars.compile<
  MailContent & { reference?: string; footer: string }
>(`<!doctype html>
<html lang="{{locale}}">
  <head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
  <body style="margin:0;padding:24px 16px;background:#F9FAFB;color:#111827;font-family:Inter,Helvetica,Arial,sans-serif">
    <div style="max-width:480px;margin:auto;background:#FFFFFF;border:1px solid #E5E7EB;border-radius:16px;overflow:hidden">
      <div style="padding:20px 24px;background:#1E40AF;color:#FFFFFF;font-size:24px;font-weight:700">Hayon</div>
      <div style="padding:24px">
        <h1 style="margin:0 0 12px;font-size:20px">{{heading}}</h1>
        {{#if code}}
        <p style="margin:0 0 16px;padding:16px;border-radius:12px;background:#DBEAFE;color:#1E40AF;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center">{{code}}</p>
        {{/if}}
        <p style="margin:0;font-size:16px;line-height:24px;white-space:pre-line">{{body}}</p>
        {{#if reference}}
        <p style="margin:16px 0 0;color:#4B5563;font-size:14px">{{reference}}</p>
        {{/if}}
      </div>
    </div>
    <p style="color:#4B5563;font-size:12px;text-align:center">{{footer}}</p>
  </body>
</html>`);

/** Lays `content` out in the brand's look, with a plain-text part. */
export function renderMail(content: MailContent): Mail {
  const { locale, parcelReference } = content;
  const footer = TAGLINE[locale];
  const reference = parcelReference && `${REFERENCE_LABELS[locale]} ${parcelReference}`;
  return {
    to: content.to,
    subject: content.subject,
    text: [content.heading, content.code, content.body, reference, footer]
      .filter(Boolean)
      .join('\n\n'),
    html: renderHtml({ ...content, reference, footer }),
  };
}
