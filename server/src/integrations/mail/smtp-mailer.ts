import type { OnApplicationShutdown } from '@nestjs/common';
import { createTransport, type Transporter } from 'nodemailer';

import type { Mail, Mailer } from './mailer.js';

const SMTP_TIMEOUT_MS = 10_000;

export class SmtpMailer implements Mailer, OnApplicationShutdown {
  private readonly transporter: Transporter;

  constructor(smtpUrl: string, fromAddress: string) {
    this.transporter = createTransport(
      {
        url: smtpUrl,
        pool: true,
        // The pool's queue has no timeout, and a sign-in code must not wait behind other e-mails.
        maxConnections: Infinity,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: fromAddress },
    );
  }

  onApplicationShutdown(): void {
    this.transporter.close();
  }

  async sendMail(mail: Mail): Promise<void> {
    try {
      await this.transporter.sendMail(mail);
    } catch (error) {
      // The server's own reply can quote the recipient, which must stay out of the log.
      const { code } = error as NodeJS.ErrnoException;
      throw new Error(`SMTP delivery failed with code ${code}.`, { cause: error });
    }
  }
}
