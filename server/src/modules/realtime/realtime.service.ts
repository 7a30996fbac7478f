import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';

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

type EventDelivery = Delivery<never> & { event: string };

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
  private readonly lastDeliveriesByUserId = new Map<string, Promise<void>>();
  private readonly resourceChangeEvent = this.createEvent(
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
        [SOCKET_EVENT_CHANNEL]: (payload) =>
          this.enqueueDelivery(JSON.parse(payload) as EventDelivery),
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
    return { publishTo: (deliveries) => this.notifyProcesses(event, deliveries) };
  }

  /** Tells the open apps of `userIds` to fetch a resource again. */
  publishChange(change: ResourceChange, userIds: string[]): Promise<void> {
    return this.publishChanges([{ change, userIds }]);
  }

  publishChanges(changes: { change: ResourceChange; userIds: string[] }[]): Promise<void> {
    return this.resourceChangeEvent.publishTo(
      changes.flatMap(({ change, userIds }) =>
        userIds.map((userId) => ({ userId, reference: change })),
      ),
    );
  }

  /** Sends one PostgreSQL notification per delivery. Each process forwards it to its own sockets. */
  private notifyProcesses(event: string, deliveries: Delivery<unknown>[]): Promise<void> {
    const payloads = deliveries.map((delivery) => JSON.stringify({ event, ...delivery }));
    return this.database.notifyListeners(SOCKET_EVENT_CHANNEL, payloads);
  }

  /** Serializes a user's deliveries, so that their frames keep the order of the commits. */
  private enqueueDelivery(delivery: EventDelivery): void {
    const { userId } = delivery;
    const previousDelivery = this.lastDeliveriesByUserId.get(userId) ?? Promise.resolve();
    const nextDelivery: Promise<void> = previousDelivery.then(async () => {
      await this.deliverEvent(delivery);
      if (this.lastDeliveriesByUserId.get(userId) === nextDelivery) {
        this.lastDeliveriesByUserId.delete(userId);
      }
    });
    this.lastDeliveriesByUserId.set(userId, nextDelivery);
  }

  private async deliverEvent({ event, userId, reference }: EventDelivery): Promise<void> {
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
