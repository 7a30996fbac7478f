import type { AddressInfo } from 'node:net';

import type { NestExpressApplication } from '@nestjs/platform-express';
import type { PoolConfig } from 'pg';
import type { Logger } from 'pino';

import { createBackOfficeRouter } from '../src/back-office-router.js';
import { createServer } from '../src/create-server.js';
import { Database } from '../src/database/database.js';
import { SmtpMailer } from '../src/integrations/mail/smtp-mailer.js';
import { DiskPhotoStorage } from '../src/integrations/photo-storage/disk-photo-storage.js';
import { FakePaymentGateway } from '../test/support/fake-payment-gateway.js';
import { AdjustableClock } from './adjustable-clock.js';
import { DevModule, type StandIns } from './dev.module.js';
import { FakePushSender } from './fake-push-sender.js';
import { SAMPLE_OPERATOR } from './sample-operator.js';
import { SmtpInbox } from './smtp-inbox.js';

export interface LocalServerOptions extends Partial<Omit<StandIns, 'inbox'>> {
  databaseUrl: string;
  /** None by default, so that a debugger can pause a transaction. */
  databaseTimeouts?: PoolConfig;
  photoDirectory: string;
  logger: Logger;
  /** Defaults to a free port on loopback. */
  address?: { host: string; port: number };
  /** The origin of tracking links. Defaults to the loopback URL, which a phone cannot open. */
  publicUrl?: string;
  /** A build of the back office, to serve at `/admin` as production does. */
  backOfficeDirectory?: string;
}

export interface LocalServer extends StandIns {
  app: NestExpressApplication;
  database: Database;
  url: string;
  close: () => Promise<void>;
}

/** Starts the real application with stand-ins for the outside services. Its worker is not started. */
export async function startLocalServer(options: LocalServerOptions): Promise<LocalServer> {
  const { address = { host: '127.0.0.1', port: 0 }, clock = new AdjustableClock() } = options;
  const standIns = {
    clock,
    inbox: new SmtpInbox(),
    pushSender: options.pushSender ?? new FakePushSender(),
    paymentGateway: options.paymentGateway ?? new FakePaymentGateway(clock),
  };
  const config = {
    publicUrl: '',
    hmacSecret: 'development-only-secret',
    operator: SAMPLE_OPERATOR,
    paymentTokenUrl: '/dev/gateway/tokens',
    minimumAppVersion: '1.0.0',
    corsOrigins: [/^http:\/\/(localhost|[\d.]+):\d+$/],
    trustedProxyCount: 0,
  };
  const database = new Database(options.databaseUrl, options.databaseTimeouts);
  const app = await createServer({
    ...standIns,
    config,
    database,
    logger: options.logger,
    mailer: new SmtpMailer(await standIns.inbox.listen(), 'Hayon <hello@hayon.test>'),
    photoStorage: new DiskPhotoStorage(options.photoDirectory),
    extraModules: [DevModule.register(standIns)],
  });
  if (options.backOfficeDirectory) {
    app.use('/admin', createBackOfficeRouter(options.backOfficeDirectory));
  }
  const httpServer = await app.listen(address.port, address.host);
  const url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  config.publicUrl = options.publicUrl ?? url;
  return {
    ...standIns,
    app,
    database,
    url,
    close: async () => {
      await app.close();
      await standIns.inbox.close();
    },
  };
}
