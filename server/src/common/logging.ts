import { AsyncLocalStorage } from 'node:async_hooks';
import { randomUUID } from 'node:crypto';

import type { LoggerService } from '@nestjs/common';
import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** Nest logs each module and route at start-up, which is only useful when debugging. */
const STARTUP_CONTEXTS = [
  'NestFactory',
  'InstanceLoader',
  'RoutesResolver',
  'RouterExplorer',
  'WebSocketsController',
];

const currentRequestLogger = new AsyncLocalStorage<Logger>();

/** Sends what Nest's `Logger` receives to pino, with the id of the request that caused it. */
export function createNestLogger(logger: Logger): LoggerService {
  const getLogger = (): Logger => currentRequestLogger.getStore() ?? logger;
  return {
    log: (message: string, context: string) =>
      getLogger()[STARTUP_CONTEXTS.includes(context) ? 'debug' : 'info']({ context }, message),
    warn: (message: string, context: string) => getLogger().warn({ context }, message),
    error: (message: unknown, stack?: string, context?: string) =>
      getLogger().error({ context, stack }, String(message)),
  };
}

interface RequestTiming {
  responseTime: number;
}

/** Logs the route pattern and never the URL, which can hold an address or a tracking token. */
function describeRequest(
  request: Request,
  response: Response,
  { responseTime }: RequestTiming,
): object {
  const route = request.route as { path: string } | undefined;
  return { method: request.method, route: route?.path, status: response.statusCode, responseTime };
}

export function createRequestLogger(logger: Logger): RequestHandler {
  const logRequest = pinoHttp<Request, Response>({
    logger,
    quietReqLogger: true,
    quietResLogger: true,
    customAttributeKeys: { reqId: 'requestId' },
    genReqId: (_, response) => {
      const requestId = randomUUID();
      response.setHeader('X-Request-Id', requestId);
      return requestId;
    },
    customSuccessObject: describeRequest,
    customErrorObject: (request, response, _, timing: RequestTiming) =>
      describeRequest(request, response, timing),
  });
  return (request, response, next) =>
    logRequest(request, response, () => currentRequestLogger.run(request.log, next));
}
