import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { sql } from 'drizzle-orm';

import { describeError } from '../../common/errors/describe-error.js';
import { ChannelListener } from '../../database/channel-listener.js';
import { Database } from '../../database/database.js';
import { SESSION_ENDED_CHANNEL } from '../auth/sessions.repository.js';
import type { ResourceChange } from './realtime.schemas.js';
import { CLOSE_CODES, sendFrame } from './socket-protocol.js';
import { SocketRegistry } from './socket-registry.js';

const SOCKET_EVENT_CHANNEL = 'socket_event';

interface Delivery<Reference> {
  userId: string;
  /** Identifiers only: a PostgreSQL notification holds at most 8,000 bytes. */
  reference: Reference;
}

/** Builds the frame's payload for `userId`, or returns `undefined` to send nothing. */
type PayloadLoader<Reference> = (
  reference: Reference,
  userId: string,
) => Promise<object | undefined>;

export interface SocketEvent<Reference> {
  /** Reaches each user's sockets, on every process, once the caller's transaction commits. */
  publishTo(deliveries: Delivery<Reference>[]): Promise<void>;
}

@Injectable()
export class RealtimeService implements OnModuleInit, OnModuleDestroy {
  private readonly logger = new Logger(RealtimeService.name);
  private readonly payloadLoaders = new Map<string, PayloadLoader<never>>();
  private readonly resourceChanged = this.createEvent(
    'resource.changed',
    (change: ResourceChange) => Promise.resolve(change),
  );
  private readonly listener: ChannelListener;

  constructor(
    private readonly registry: SocketRegistry,
    private readonly database: Database,
  ) {
    this.listener = new ChannelListener({
      databaseUrl: database.url,
      handlersByChannel: {
        [SOCKET_EVENT_CHANNEL]: (payload) => void this.deliverEvent(payload),
        [SESSION_ENDED_CHANNEL]: (sessionId) =>
          registry.closeSessionSocket(sessionId, CLOSE_CODES.unauthenticated),
      },
      onListening: () => void registry.closeAllSockets(),
    });
  }

  onModuleInit(): Promise<void> {
    return this.listener.start();
  }

  onModuleDestroy(): Promise<void> {
    return this.listener.stop();
  }

  createEvent<Reference>(
    event: string,
    loadPayload: PayloadLoader<Reference>,
  ): SocketEvent<Reference> {
    this.payloadLoaders.set(event, loadPayload);
    return {
      publishTo: async (deliveries) => {
        const payloads = deliveries.map((delivery) => JSON.stringify({ event, ...delivery }));
        await this.database.executor.execute(
          sql`select pg_notify(${SOCKET_EVENT_CHANNEL}, unnest(${sql.param(payloads)}::text[]))`,
        );
      },
    };
  }

  /** Tells the open apps of `userIds` to fetch a resource again. */
  publishChange(change: ResourceChange, userIds: string[]): Promise<void> {
    return this.resourceChanged.publishTo(userIds.map((userId) => ({ userId, reference: change })));
  }

  private async deliverEvent(payload: string): Promise<void> {
    const { event, userId, reference } = JSON.parse(payload) as Delivery<never> & { event: string };
    const sockets = this.registry.listUserSockets(userId);
    if (sockets.length === 0) {
      return;
    }
    try {
      const data = await this.payloadLoaders.get(event)?.(reference, userId);
      if (data) {
        sockets.forEach((socket) => sendFrame(socket, event, data));
      }
    } catch (error) {
      this.logger.warn(`Cannot deliver ${event}: ${describeError(error)}`);
      sockets.forEach((socket) => socket.close(CLOSE_CODES.resynchronize));
    }
  }
}
