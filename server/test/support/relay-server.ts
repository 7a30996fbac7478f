import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

interface RelayNotification {
  notif_id: string;
  tokens: [token: string];
  platform: number;
  message?: string;
  data: Record<string, unknown>;
}

/** Answers `POST /api/push` as gorush does with `core.sync: true`, and keeps what it receives. */
export class RelayServer {
  readonly notifications: RelayNotification[] = [];
  /** The error with which Apple or Google refuses each token. */
  readonly errorsByToken = new Map<string, string>();
  responseStatus = 200;
  private readonly server = createServer(
    (request, response) => void this.answerRequest(request, response),
  );

  /** Listens on a free port and returns the value for `PUSH_RELAY_URL`. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async close(): Promise<void> {
    this.server.close();
    this.server.closeAllConnections();
    await once(this.server, 'close');
  }

  private async answerRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    if (request.method !== 'POST' || request.url !== '/api/push') {
      response.writeHead(404).end();
      return;
    }
    const { notifications } = (await json(request)) as { notifications: RelayNotification[] };
    this.notifications.push(...notifications);
    const logs = notifications.flatMap(({ notif_id, tokens: [token] }) => {
      const error = this.errorsByToken.get(token);
      return error ? { notif_id, type: 'failed-push', error } : [];
    });
    response
      .writeHead(this.responseStatus, { 'Content-Type': 'application/json' })
      .end(JSON.stringify({ success: 'ok', counts: notifications.length, logs }));
  }
}
