import { existsSync } from 'node:fs';
import path from 'node:path';

import { pino } from 'pino';

import { createBackOfficeRouter } from './back-office-router.js';
import { runCommand } from './commands/run-command.js';
import { SystemClock } from './common/clock.js';
import { parseEnvironment, serverEnvironmentSchema } from './config/environment.js';
import { toOperator } from './config/operator.js';
import { createServer } from './create-server.js';
import { assertMigrated } from './database/apply-migrations.js';
import { Database, SERVER_TIMEOUTS } from './database/database.js';
import { SmtpMailer } from './integrations/mail/smtp-mailer.js';
import { HttpPaymentGateway } from './integrations/payment/http-payment-gateway.js';
import { DiskPhotoStorage } from './integrations/photo-storage/disk-photo-storage.js';
import { DISABLED_PUSH_SENDER } from './integrations/push/push-sender.js';
import { RelayPushSender } from './integrations/push/relay-push-sender.js';
import { JobRunner } from './modules/jobs/job-runner.js';
import { DeviceTokensRepository } from './modules/notifications/device-tokens.repository.js';

const BACK_OFFICE_DIRECTORY = path.join(import.meta.dirname, '../../admin/dist');

await runCommand(async () => {
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  const logger = pino({ level: environment.LOG_LEVEL });
  const database = new Database(environment.DATABASE_URL, SERVER_TIMEOUTS);
  await assertMigrated(database);
  const photoStorage = new DiskPhotoStorage(environment.PHOTO_DIRECTORY);
  await photoStorage.assertWritable();
  const paymentGateway = new HttpPaymentGateway(
    environment.PAYMENT_GATEWAY_URL,
    environment.PAYMENT_GATEWAY_SECRET,
  );
  const relayUrl = environment.PUSH_RELAY_URL;
  if (!relayUrl) {
    logger.warn('PUSH_RELAY_URL is not set, so pushes are off. Banners and e-mails still work.');
  }

  const app = await createServer({
    config: {
      publicUrl: environment.PUBLIC_URL,
      hmacSecret: environment.HMAC_SECRET,
      operator: toOperator(environment),
      paymentTokenUrl: paymentGateway.tokenUrl,
      minimumAppVersion: environment.MINIMUM_APP_VERSION,
      corsOrigins: environment.CORS_ORIGINS,
      trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    },
    logger,
    database,
    paymentGateway,
    clock: new SystemClock(),
    mailer: new SmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    photoStorage,
    pushSender: relayUrl
      ? new RelayPushSender(
          relayUrl,
          environment.IOS_BUNDLE_ID,
          new DeviceTokensRepository(database),
        )
      : DISABLED_PUSH_SENDER,
  });
  if (existsSync(BACK_OFFICE_DIRECTORY)) {
    app.use('/admin', createBackOfficeRouter(BACK_OFFICE_DIRECTORY));
  } else {
    logger.warn(`${BACK_OFFICE_DIRECTORY} is missing, so /admin is off. Run npm run build:admin.`);
  }
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await app.listen(environment.PORT, environment.HOST);
  await app.get(JobRunner).startWorker();
  logger.info({ url: await app.getUrl() }, 'Listening');
});
