import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { Listeners } from '../../common/listeners.js';
import { Database } from '../../database/database.js';
import type { HandoverAction, HandoverEntryRow } from '../../database/schema/handovers.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { assertBooking, assertRole, type BookedParcel } from '../parcels/parcel-access.js';
import { ParcelStatusService, type TransitionCause } from '../parcels/parcel-status.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { canTransition, CONFIRMATION_HOURS } from '../parcels/rules/transitions.js';
import { PhotosService } from '../photos/photos.service.js';
import { addWrongEntry, createWrongCodeError, findLockError } from './code-lock.js';
import {
  createAgentHandoverNotification,
  createHandoverNotification,
} from './handover.notifications.js';
import { HandoverRepository } from './handover.repository.js';
import type { HandoverForm } from './handover.schemas.js';

const STATUS_BY_ACTION = { pickup: 'picked_up', delivery: 'delivered' } as const;

@Injectable()
export class HandoverService {
  /** Emits a correct code that arrives after a cancellation: the driver may hold the item. */
  readonly lateEntryListeners = new Listeners<{ parcel: BookedParcel; entry: HandoverEntryRow }>();

  constructor(
    private readonly repository: HandoverRepository,
    private readonly parcels: ParcelsRepository,
    private readonly parcelStatus: ParcelStatusService,
    private readonly photos: PhotosService,
    private readonly notifications: NotificationsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async submitHandover(driverId: string, parcelId: string, form: HandoverForm): Promise<void> {
    const { outcome, lock } = await this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      assertRole(parcel, driverId, 'driver');
      assertBooking(parcel);
      const entry =
        (await this.repository.findEntry(parcelId, form.clientId)) ??
        (await this.processEntry(parcel, form));
      return {
        outcome: entry.outcome,
        lock: await this.repository.getCodeLock(parcelId, entry.action),
      };
    });
    // Thrown after the commit, so that the refusal does not roll back the wrong-entry count.
    if (outcome === 'wrong_code') {
      throw createWrongCodeError(lock, this.clock.now());
    }
    if (outcome === 'after_cancellation') {
      throw new ApiError(
        'handover_after_cancellation',
        `Parcel ${parcelId} was cancelled before the ${lock.action} code arrived.`,
      );
    }
  }

  /** Records the handover, for a driver who gave the correct code or an agent who gave a reason. */
  async completeHandover(
    parcelId: string,
    action: HandoverAction,
    cause: TransitionCause,
  ): Promise<void> {
    const parcel = await this.parcelStatus.transitionParcel(parcelId, {
      ...cause,
      status: STATUS_BY_ACTION[action],
      changes: {
        completionDeadlineAt:
          action === 'delivery' ? addHours(this.clock.now(), CONFIRMATION_HOURS) : null,
      },
    });
    assertBooking(parcel);
    const notifications = [createHandoverNotification(parcel, action)];
    if (cause.actorRole === 'agent') {
      notifications.push(createAgentHandoverNotification(parcel, action));
    }
    await this.notifications.sendNotifications(notifications);
  }

  private async processEntry(
    parcel: BookedParcel,
    { code, ...form }: HandoverForm,
  ): Promise<HandoverEntryRow> {
    const { action, photoId, deviceTime } = form;
    const now = this.clock.now();
    if (
      parcel.status !== 'cancelled' &&
      !canTransition(parcel.status, STATUS_BY_ACTION[action], 'driver')
    ) {
      throw new ApiError(
        'action_not_allowed',
        `Parcel ${parcel.id} is ${parcel.status}, so it takes no ${action} code.`,
      );
    }
    const lock = await this.repository.getCodeLock(parcel.id, action);
    const lockError = findLockError(lock, now);
    if (lockError) {
      throw lockError;
    }
    await this.photos.attachPhotos([photoId], {
      ownerId: parcel.driverId,
      purpose: 'handover',
      readerId: parcel.senderId,
    });

    const entry = {
      ...form,
      parcelId: parcel.id,
      outcome: evaluateCode(parcel, action, code),
      createdAt: now,
    };
    await this.repository.insertEntry(entry);
    switch (entry.outcome) {
      case 'accepted':
        await this.completeHandover(parcel.id, action, {
          actorRole: 'driver',
          actorId: parcel.driverId,
          photoId,
          deviceTime,
        });
        break;
      case 'wrong_code':
        await this.repository.saveCodeLock(addWrongEntry(lock, now));
        break;
      case 'after_cancellation':
        // The driver knows the pickup code, and could otherwise open any number of tickets.
        if ((await this.repository.countLateEntries(parcel.id, action)) === 1) {
          await this.lateEntryListeners.emitEvent({ parcel, entry });
        }
        break;
    }
    return entry;
  }
}

function evaluateCode(
  parcel: ParcelRow,
  action: HandoverAction,
  code: string,
): HandoverEntryRow['outcome'] {
  if (code !== (action === 'pickup' ? parcel.pickupCode : parcel.deliveryCode)) {
    return 'wrong_code';
  }
  return parcel.status === 'cancelled' ? 'after_cancellation' : 'accepted';
}
