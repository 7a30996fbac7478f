import type { INestApplication } from '@nestjs/common';
import { WsAdapter } from '@nestjs/platform-ws';
import type { WebSocket, WebSocketServer } from 'ws';

/** Several times what the app sends while it empties its message queue. */
const FRAME_BUDGET = { maxCount: 500, periodMs: 10_000 };

export class SocketAdapter extends WsAdapter {
  constructor(app: INestApplication) {
    // One frame of a socket at a time: messages keep their order, and no client can exhaust the pool.
    super(app, { maxConcurrentMessages: 1 });
  }

  /** A client's own fault, such as an oversized frame, is not an error of the server. */
  override bindErrorHandler(server: WebSocketServer): WebSocketServer {
    server.on('error', (error) => this.logger.error(error));
    server.on('connection', (socket) => {
      socket.on('error', (error) => this.logger.warn(`Socket closed: ${error.message}`));
      enforceFrameBudget(socket);
    });
    return server;
  }
}

function enforceFrameBudget(socket: WebSocket): void {
  let period = { endsAt: 0, frameCount: 0 };
  function countFrame(): void {
    if (performance.now() > period.endsAt) {
      period = { endsAt: performance.now() + FRAME_BUDGET.periodMs, frameCount: 0 };
    }
    period.frameCount += 1;
    if (period.frameCount > FRAME_BUDGET.maxCount) {
      socket.terminate();
    }
  }
  socket.on('message', countFrame).on('ping', countFrame).on('pong', countFrame);
}
