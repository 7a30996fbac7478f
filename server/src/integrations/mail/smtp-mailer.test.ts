import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { expect, it, onTestFinished } from 'vitest';

import { SmtpMailer } from './smtp-mailer.js';

const MAIL = { to: 'alex@example.com', subject: 'Your code', text: '123456', html: '123456' };

async function createMailer(handlers: SMTPServerOptions) {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    ...handlers,
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  const mailer = new SmtpMailer(`smtp://127.0.0.1:${port}`, 'hello@hayon.test');
  onTestFinished(() => {
    mailer.onApplicationShutdown();
    server.close();
  });
  return mailer;
}

it('sends an e-mail on a new connection when the server closes a reused one', async () => {
  const closingError = Object.assign(new Error('Closing the connection'), { responseCode: 421 });
  const mailer = await createMailer({
    onMailFrom: (_, { transaction }, reply) => reply(transaction > 1 ? closingError : null),
  });
  await mailer.sendMail(MAIL);

  await expect(mailer.sendMail(MAIL)).resolves.toBeUndefined();
});

it('queues no e-mail behind those that the server has not answered', async () => {
  const mailCount = 8;
  let receivedCount = 0;
  const mailer = await createMailer({ onMailFrom: () => (receivedCount += 1) });

  void Promise.allSettled(Array.from({ length: mailCount }, () => mailer.sendMail(MAIL)));

  await expect.poll(() => receivedCount, { timeout: 4000 }).toBe(mailCount);
});
