import { type DynamicModule, StandardSchemaSerializerInterceptor } from '@nestjs/common';
import { NestFactory, Reflector } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import compression from 'compression';
import helmet from 'helmet';
import type { Logger } from 'pino';

import { AppModule } from './app.module.js';
import { ConcurrencyInterceptor } from './common/concurrency.interceptor.js';
import { ErrorFilter } from './common/errors/error.filter.js';
import { createNestLogger, createRequestLogger } from './common/logging.js';
import { RequestValidationPipe } from './common/request-validation.pipe.js';
import { DependenciesModule, type ServerDependencies } from './dependencies.module.js';
import { SocketAdapter } from './modules/realtime/socket.adapter.js';

const MAX_JSON_BODY_BYTES = 100_000;
const COMPRESSION_OPTIONS: compression.CompressionOptions = {
  // A smaller response fits in three packets, so compressing it saves no round trip.
  threshold: 4000,
  // Under half of the default level's CPU time, for a slightly larger output.
  level: 2,
  // Each chunk is a call to the thread pool and a write to the socket.
  chunkSize: 32 * 1024,
};
/** Longer than a proxy's idle timeout, or the proxy reuses connections that we have just closed. */
const KEEP_ALIVE_TIMEOUT_MS = 120_000;
/** Ends a stalled upload, which holds one of the upload slots. */
const REQUEST_TIMEOUT_MS = 90_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

interface ServerOptions extends ServerDependencies {
  logger: Logger;
  /** Modules that only the calling entry point serves. */
  extraModules?: DynamicModule[];
}

/** Builds the application. The caller makes it listen and starts its `JobRunner`. */
export async function createServer(options: ServerOptions): Promise<NestExpressApplication> {
  const { config, logger, extraModules = [] } = options;
  const app = await NestFactory.create<NestExpressApplication>(
    { module: AppModule, imports: [DependenciesModule.register(options), ...extraModules] },
    { logger: createNestLogger(logger), bodyParser: false, abortOnError: false },
  );
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.getHttpServer().requestTimeout = REQUEST_TIMEOUT_MS;
  app.set('trust proxy', config.trustedProxyCount);
  app.set('etag', false);
  app.use(createRequestLogger(logger), helmet(), compression(COMPRESSION_OPTIONS));
  app.enableCors({
    origin: config.corsOrigins,
    exposedHeaders: ['X-Server-Time'],
    maxAge: PREFLIGHT_MAX_AGE_SECONDS,
  });
  app.useBodyParser('json', { limit: MAX_JSON_BODY_BYTES });
  app.useWebSocketAdapter(new SocketAdapter(app));
  app.useGlobalFilters(new ErrorFilter());
  app.useGlobalInterceptors(
    new ConcurrencyInterceptor(app.get(Reflector)),
    new StandardSchemaSerializerInterceptor(app.get(Reflector)),
  );
  app.useGlobalPipes(new RequestValidationPipe());
  return app;
}
