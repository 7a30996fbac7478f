import { Injectable } from '@nestjs/common';

import { getDayStart, toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { assertRole } from '../parcels/parcel-access.js';
import { ParcelsRepository, type ViewedParcel } from '../parcels/parcels.repository.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { isOpenForOffers } from '../parcels/rules/window.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { toPublicUser } from '../users/users.views.js';
import { createInvitationNotification } from './invitations.notifications.js';
import { InvitationsRepository } from './invitations.repository.js';
import type { Invitation, MatchingDrivers } from './invitations.schemas.js';
import { MatchingDriversService } from './matching-drivers.service.js';

const MAX_INVITATIONS_PER_PARCEL = 10;
const MAX_INVITATIONS_RECEIVED_PER_DAY = 10;

@Injectable()
export class InvitationsService {
  constructor(
    private readonly repository: InvitationsRepository,
    private readonly matchingDrivers: MatchingDriversService,
    private readonly parcels: ParcelsRepository,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  /** The list is empty unless the parcel can take an offer. */
  async listMatchingDrivers(senderId: string, parcelId: string): Promise<MatchingDrivers> {
    const viewedParcel = await this.parcels.getViewedParcel(parcelId, senderId);
    assertRole(viewedParcel.parcel, senderId, 'sender');
    const invitedIds = await this.repository.listInvitedDriverIds(parcelId);
    return {
      items: this.canTakeOffer(viewedParcel)
        ? await this.matchingDrivers.listDrivers(viewedParcel.parcel, invitedIds)
        : [],
      nextCursor: null,
      remainingInvitationCount: MAX_INVITATIONS_PER_PARCEL - invitedIds.length,
    };
  }

  /** Inviting the same driver again changes nothing. */
  inviteDriver(senderId: string, parcelId: string, driverId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      assertRole(parcel, senderId, 'sender');
      const invitedIds = await this.repository.listInvitedDriverIds(parcelId);
      if (invitedIds.includes(driverId)) {
        return;
      }
      if (invitedIds.length >= MAX_INVITATIONS_PER_PARCEL) {
        throw new ApiError(
          'invitation_limit_reached',
          `Parcel ${parcelId} already has ${MAX_INVITATIONS_PER_PARCEL} invitations.`,
        );
      }
      await this.assertCanInvite(await this.parcels.getViewedParcel(parcelId, senderId), driverId);
      await this.repository.insertInvitation(parcelId, driverId, this.clock.now());
      await this.notifications.sendNotifications([createInvitationNotification(driverId, parcel)]);
      await this.realtime.publishChange({ resource: 'parcel', id: parcelId }, [driverId, senderId]);
    });
  }

  async listInvitations(driverId: string, query: PageQuery): Promise<Page<Invitation>> {
    const today = toCalendarDate(this.clock.now());
    const rows = await this.repository.listOpenInvitations(driverId, today, query);
    return toPage(rows, query, ({ parcel, sender }) => ({
      parcel: toParcelSummary(parcel),
      sender: toPublicUser(sender),
    }));
  }

  dismissInvitation(driverId: string, parcelId: string): Promise<void> {
    return this.repository.dismissInvitation(parcelId, driverId, this.clock.now());
  }

  private async assertCanInvite(viewedParcel: ViewedParcel, driverId: string): Promise<void> {
    const { parcel } = viewedParcel;
    // One refusal for every reason, so that it reveals no hidden alert, block or suspension.
    if (
      !this.canTakeOffer(viewedParcel) ||
      !(await this.matchingDrivers.canInviteDriver(parcel, driverId))
    ) {
      throw new ApiError('driver_unavailable', `driverId is not listed for parcel ${parcel.id}.`);
    }
    const dayStart = getDayStart(toCalendarDate(this.clock.now()));
    const receivedCount = await this.repository.countReceivedSince(driverId, dayStart);
    if (receivedCount >= MAX_INVITATIONS_RECEIVED_PER_DAY) {
      throw new ApiError(
        'driver_invitation_limit_reached',
        `User ${driverId} has received ${receivedCount} invitations today.`,
      );
    }
  }

  private canTakeOffer({ parcel, hasAcceptedOffer }: ViewedParcel): boolean {
    return isOpenForOffers(parcel, toCalendarDate(this.clock.now())) && !hasAcceptedOffer;
  }
}
