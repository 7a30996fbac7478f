import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { Mail } from '../src/integrations/mail/mailer.js';

/** A real SMTP server on loopback that keeps what it receives. */
export class SmtpInbox {
  onMail?: (mail: Mail) => void;
  private readonly mails: Mail[] = [];
  private readonly server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // Does not wait for pooled connections to end.
    closeTimeout: 1,
    onData: (stream, { envelope }, acknowledge) => {
      simpleParser(stream, { skipTextToHtml: true }).then(
        ({ subject = '', text = '', html, attachments: parts }) => {
          const to = envelope.rcptTo.map(({ address }) => address).join(', ');
          const attachments = parts.map(({ filename = '', contentType, content }) => ({
            filename,
            contentType,
            content,
          }));
          const mail = { to, subject, text, html: html || '', attachments };
          this.mails.unshift(mail);
          this.onMail?.(mail);
          acknowledge();
        },
        acknowledge,
      );
    },
  });

  /** Listens on a free port and returns the URL to send to. */
  async listen(): Promise<string> {
    const listener = this.server.listen(0, '127.0.0.1');
    await once(listener, 'listening');
    return `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  }

  /** Newest first. */
  listMails(to?: string): Mail[] {
    return this.mails.filter((mail) => to === undefined || mail.to === to.trim().toLowerCase());
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.server.close(resolve));
  }
}
