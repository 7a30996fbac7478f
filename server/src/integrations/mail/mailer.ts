export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export abstract class Mailer {
  /** Rejects when the mail server does not accept `mail`. */
  abstract sendMail(mail: Mail): Promise<void>;
}
