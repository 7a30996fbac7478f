import { type ArgumentsHost, Catch, type WsExceptionFilter } from '@nestjs/common';
import type { WebSocket } from 'ws';

import { toApiError } from '../../common/errors/error.filter.js';
import { CLOSE_CODES, sendFrame } from './socket-protocol.js';

/** Answers a failed frame with an `error` frame that has the HTTP API's error shape. */
@Catch()
export class SocketErrorFilter implements WsExceptionFilter {
  catch(error: unknown, host: ArgumentsHost): void {
    const socket = host.switchToWs().getClient<WebSocket>();
    const { body } = toApiError(error);
    sendFrame(socket, 'error', body);
    if (body.code === 'unauthenticated') {
      socket.close(CLOSE_CODES.unauthenticated);
    }
  }
}
