import type { GeneratedFile } from '../../common/generated-file.js';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: GeneratedFile[];
}

export abstract class Mailer {
  /** Rejects when the mail server does not accept `mail`. */
  abstract sendMail(mail: Mail): Promise<void>;
}
