import { randomUUID } from 'node:crypto';

import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import type { WebSocket } from 'ws';

import { ApiError } from '../../common/errors/api-error.js';
import { describeError } from '../../common/errors/describe-error.js';
import type { Session } from '../../common/route.decorators.js';
import { PresenceRepository } from '../auth/presence.repository.js';
import { CLOSE_CODES } from './socket-protocol.js';

const HEARTBEAT_INTERVAL_MS = 20_000;

interface Connection {
  socket: WebSocket;
  socketId: string;
  sessionId: string;
  userId: string;
  isAwaitingPong: boolean;
}

/** The authenticated sockets of this process: at most one per session. */
@Injectable()
export class SocketRegistry implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(SocketRegistry.name);
  private readonly connections = new Map<WebSocket, Connection>();
  private readonly socketsByUserId = new Map<string, WebSocket[]>();
  private readonly startedSockets = new WeakSet<WebSocket>();
  private heartbeatTimer?: NodeJS.Timeout;

  constructor(private readonly presence: PresenceRepository) {}

  onModuleInit(): void {
    this.heartbeatTimer = setInterval(
      () => void this.sendHeartbeats().catch(this.logFailure),
      HEARTBEAT_INTERVAL_MS,
    );
  }

  async onModuleDestroy(): Promise<void> {
    clearInterval(this.heartbeatTimer);
    await this.closeAllSockets();
  }

  async addSocket(socket: WebSocket, session: Session): Promise<void> {
    if (this.startedSockets.has(socket)) {
      throw new ApiError('action_not_allowed', 'This socket has already sent session.start.');
    }
    this.startedSockets.add(socket);
    const socketId = randomUUID();
    await this.presence.startPresence(session.id, socketId);
    if (socket.readyState !== socket.OPEN) {
      return this.presence.endPresence(session.id, socketId);
    }
    this.closeSessionSocket(session.id, CLOSE_CODES.replaced);

    const userId = session.user.id;
    const connection = { socket, socketId, sessionId: session.id, userId, isAwaitingPong: false };
    this.connections.set(socket, connection);
    this.socketsByUserId.set(userId, [...this.listUserSockets(userId), socket]);
    socket.on('pong', () => (connection.isAwaitingPong = false));
    socket.once('close', () => void this.removeConnection(connection));
  }

  hasSocket(socket: WebSocket): boolean {
    return this.connections.has(socket);
  }

  /** Throws `unauthenticated` for a socket that has not sent a valid `session.start`. */
  getUserId(socket: WebSocket): string {
    const connection = this.connections.get(socket);
    if (!connection) {
      throw new ApiError('unauthenticated', 'Send session.start before any other frame.');
    }
    return connection.userId;
  }

  listUserSockets(userId: string): WebSocket[] {
    return this.socketsByUserId.get(userId) ?? [];
  }

  closeSessionSocket(sessionId: string, closeCode: number): void {
    const connection = [...this.connections.values()].find(
      (candidate) => candidate.sessionId === sessionId,
    );
    if (connection) {
      void this.closeConnection(connection, closeCode);
    }
  }

  async closeAllSockets(): Promise<void> {
    const connections = [...this.connections.values()];
    await Promise.all(
      connections.map((connection) => this.closeConnection(connection, CLOSE_CODES.resynchronize)),
    );
  }

  private closeConnection(connection: Connection, closeCode: number): Promise<void> {
    connection.socket.close(closeCode);
    return this.removeConnection(connection);
  }

  private async removeConnection({
    socket,
    socketId,
    sessionId,
    userId,
  }: Connection): Promise<void> {
    if (!this.connections.delete(socket)) {
      return;
    }
    const otherSockets = this.listUserSockets(userId).filter((candidate) => candidate !== socket);
    if (otherSockets.length > 0) {
      this.socketsByUserId.set(userId, otherSockets);
    } else {
      this.socketsByUserId.delete(userId);
    }
    await this.presence.endPresence(sessionId, socketId).catch(this.logFailure);
  }

  /** Terminates each socket that missed a pong, or whose session has opened another on a different process. */
  private async sendHeartbeats(): Promise<void> {
    const connections = [...this.connections.values()];
    const currentSocketIds = await this.presence.extendPresence(
      connections.map(({ sessionId }) => sessionId),
    );
    for (const connection of connections) {
      if (connection.isAwaitingPong || !currentSocketIds.has(connection.socketId)) {
        connection.socket.terminate();
      } else {
        connection.isAwaitingPong = true;
        connection.socket.ping();
      }
    }
  }

  private readonly logFailure = (error: unknown): void => {
    this.logger.warn(`Presence update failed: ${describeError(error)}`);
  };
}
