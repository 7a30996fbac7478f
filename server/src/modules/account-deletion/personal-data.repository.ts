import { Injectable } from '@nestjs/common';
import { and, eq, inArray, ne, or, sql } from 'drizzle-orm';

import { Clock } from '../../common/clock.js';
import { roundCoordinates } from '../../common/coordinates.js';
import { Database } from '../../database/database.js';
import { DELETED_TABLES } from '../../database/personal-tables.js';
import { conversations } from '../../database/schema/chat.js';
import { notifications } from '../../database/schema/notifications.js';
import { parcels, type Stop } from '../../database/schema/parcels.js';
import { paymentOperations } from '../../database/schema/payments.js';
import { payouts } from '../../database/schema/payouts.js';
import { reviews } from '../../database/schema/reviews.js';
import { tickets } from '../../database/schema/tickets.js';
import { trackingLinks } from '../../database/schema/tracking.js';
import { userBlocks, type UserRow } from '../../database/schema/users.js';

/** Each method is safe to repeat. */
@Injectable()
export class PersonalDataRepository {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async deletePrivateRows(userId: string): Promise<void> {
    const { executor } = this.database;
    for (const { table, isOfUser } of DELETED_TABLES) {
      await executor.delete(table).where(isOfUser(userId));
    }
    await executor.delete(userBlocks).where(eq(userBlocks.blockedId, userId));

    // The stars that the user gave stay, because they are part of someone else's rating.
    await executor.delete(reviews).where(eq(reviews.targetId, userId));
    await executor.update(reviews).set({ text: null }).where(eq(reviews.authorId, userId));

    // The other party's message notifications have the user's name as their title.
    const conversationUrls = executor
      .select({ url: sql`'hayon://conversations/' || ${conversations.id}` })
      .from(conversations)
      .where(or(eq(conversations.senderId, userId), eq(conversations.driverId, userId)));
    await executor.delete(notifications).where(inArray(notifications.url, conversationUrls));
  }

  /** Deletes only those that start with the driver's name: a sender's others may still be unsent. */
  async deleteBookingNotifications(driver: UserRow): Promise<void> {
    const { executor } = this.database;
    const shipmentUrls = executor
      .select({ url: sql`'hayon://shipments/' || ${parcels.id}` })
      .from(parcels)
      .where(eq(parcels.driverId, driver.id));
    const namesDriver = sql`starts_with(${notifications.body}, ${driver.displayName})`;
    await executor
      .delete(notifications)
      .where(and(inArray(notifications.url, shipmentUrls), namesDriver));
  }

  /** Nobody would read the answer. Reports and disputes concern other users, so they stay open. */
  async closeOwnTickets(userId: string): Promise<void> {
    await this.database.executor
      .update(tickets)
      .set({ status: 'closed', statusChangedAt: this.clock.now() })
      .where(
        and(
          eq(tickets.userId, userId),
          inArray(tickets.kind, ['question', 'driver_help', 'agent_message', 'suspension']),
          ne(tickets.status, 'closed'),
        ),
      );
  }

  /** The title and the towns stay, as they name the delivery in its driver's history. */
  async anonymizeSentParcels(senderId: string, evidenceParcelIds: string[]): Promise<void> {
    const { executor } = this.database;
    const sentParcels = await executor.select().from(parcels).where(eq(parcels.senderId, senderId));
    for (const { id, pickup, drop, description } of sentParcels) {
      await executor.delete(trackingLinks).where(eq(trackingLinks.parcelId, id));
      await executor
        .update(parcels)
        .set({
          pickup: anonymizeStop(pickup),
          drop: anonymizeStop(drop),
          description: evidenceParcelIds.includes(id) ? description : null,
        })
        .where(eq(parcels.id, id));
    }
  }

  async erasePayoutTokens(userId: string): Promise<void> {
    const { executor } = this.database;
    const payoutIds = executor
      .select({ id: payouts.id })
      .from(payouts)
      .where(eq(payouts.userId, userId));
    await executor
      .update(paymentOperations)
      .set({ subjectRef: '' })
      .where(inArray(paymentOperations.payoutId, payoutIds));
  }
}

/** Keeps only what was public. `placeId` can identify a street. */
function anonymizeStop(stop: Stop): Stop {
  return {
    ...roundCoordinates(stop),
    townName: stop.townName,
    floor: stop.floor,
    hasLift: stop.hasLift,
    hasCarryingHelp: stop.hasCarryingHelp,
    isApproximate: true,
    isPinned: false,
    hours: [],
    placeId: '',
    postcode: null,
    addressLine: '',
    contactName: null,
    contactPhone: null,
    instructions: null,
  };
}
