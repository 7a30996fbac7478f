import { UseFilters } from '@nestjs/common';
import {
  ConnectedSocket,
  MessageBody,
  type OnGatewayConnection,
  SubscribeMessage,
  WebSocketGateway,
  type WsResponse,
} from '@nestjs/websockets';
import type { WebSocket } from 'ws';

import { SessionsService } from '../auth/sessions.service.js';
import { type SessionStart, sessionStartSchema } from './realtime.schemas.js';
import { SocketErrorFilter } from './socket-error.filter.js';
import { SOCKET_OPTIONS } from './socket-protocol.js';
import { SocketRegistry } from './socket-registry.js';

const AUTHENTICATION_TIMEOUT_MS = 10_000;

/** The token comes in a frame and not in the URL, which proxies write to their logs. */
@WebSocketGateway(SOCKET_OPTIONS)
@UseFilters(SocketErrorFilter)
export class RealtimeGateway implements OnGatewayConnection {
  constructor(
    private readonly sessions: SessionsService,
    private readonly registry: SocketRegistry,
  ) {}

  handleConnection(socket: WebSocket): void {
    const timer = setTimeout(() => {
      if (!this.registry.hasSocket(socket)) {
        socket.terminate();
      }
    }, AUTHENTICATION_TIMEOUT_MS);
    socket.once('close', () => clearTimeout(timer));
  }

  @SubscribeMessage('session.start')
  async startSession(
    @ConnectedSocket() socket: WebSocket,
    @MessageBody({ schema: sessionStartSchema }) { token }: SessionStart,
  ): Promise<WsResponse<object>> {
    await this.registry.addSocket(socket, await this.sessions.authenticateToken(token));
    return { event: 'session.ready', data: {} };
  }

  /** The app cannot see protocol-level pings, so it probes an idle connection with this frame. */
  @SubscribeMessage('session.ping')
  handlePing(): WsResponse<object> {
    return { event: 'session.pong', data: {} };
  }
}
