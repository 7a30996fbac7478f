import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { Database } from '../../database/database.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { InvoicesService } from '../invoices/invoices.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { OfferExpiryService } from '../offers/offer-expiry.service.js';
import { getPartyRole, hasBooking } from '../parcels/parcel-access.js';
import { ParcelStatusService, type TransitionCause } from '../parcels/parcel-status.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import type { PartyRole } from '../parcels/rules/allowed-actions.js';
import { canTransition } from '../parcels/rules/transitions.js';
import { getFreeCancellationEnd } from '../parcels/rules/window.js';
import { OperationsService } from '../payments/operations.service.js';
import { PaymentsService } from '../payments/payments.service.js';
import { createCancellationNotifications } from './cancellation.notifications.js';
import type { CancellationForm, CancellationPreview } from './cancellation.schemas.js';
import {
  type CancellationAmounts,
  type CancellationPolicy,
  dividePayment,
  getSenderPolicy,
} from './cancellation-terms.js';

@Injectable()
export class CancellationService {
  constructor(
    private readonly parcels: ParcelsRepository,
    private readonly parcelStatus: ParcelStatusService,
    private readonly offerExpiry: OfferExpiryService,
    private readonly payments: PaymentsService,
    private readonly operations: OperationsService,
    private readonly invoices: InvoicesService,
    private readonly notifications: NotificationsService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getPreview(userId: string, parcelId: string): Promise<CancellationPreview> {
    return this.computePreview(userId, await this.parcels.getParcel(parcelId));
  }

  /** Cancels for the sender or the driver, on the terms that their preview showed. */
  cancelParcel(
    userId: string,
    parcelId: string,
    { expectedRefundCents, reason, reasonCode }: CancellationForm,
  ): Promise<void> {
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      if (await this.isCancelledBy(parcel, userId)) {
        return;
      }
      const { role, refundCents, driverShareCents } = await this.computePreview(userId, parcel);
      if (refundCents !== expectedRefundCents) {
        throw new ApiError(
          'refund_changed',
          `expectedRefundCents is ${expectedRefundCents}, but the refund is now ${refundCents}.`,
        );
      }
      await this.applyCancellation(
        parcel,
        { actorRole: role, actorId: userId, reason, reasonCode },
        { refundCents, driverShareCents },
      );
    });
  }

  cancelWithFullRefund(parcelId: string, cause: TransitionCause): Promise<void> {
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(parcelId);
      const refundCents = await this.getPaidCents(parcel);
      await this.applyCancellation(parcel, cause, { refundCents, driverShareCents: 0 });
    });
  }

  /** Once the driver has the item, the delivery must go on: an agent retries the capture. */
  async handleRefusedCapture(paymentId: string): Promise<void> {
    const { parcelId } = await this.payments.getPayment(paymentId);
    if ((await this.parcels.lockParcel(parcelId)).status === 'booked') {
      await this.cancelWithFullRefund(parcelId, { actorRole: 'system' });
    } else {
      await this.operations.resolveObsoleteCapture(paymentId);
    }
  }

  private async isCancelledBy(parcel: ParcelRow, userId: string): Promise<boolean> {
    const role = getPartyRole(parcel, userId);
    return (
      parcel.status === 'cancelled' &&
      (await this.parcels.listEvents(parcel.id)).at(-1)?.actorRole === role
    );
  }

  private async applyCancellation(
    parcel: ParcelRow,
    cause: TransitionCause,
    amounts: CancellationAmounts,
  ): Promise<void> {
    const cancelledParcel = await this.parcelStatus.transitionParcel(parcel.id, {
      ...cause,
      status: 'cancelled',
    });
    if (hasBooking(parcel)) {
      await this.payments.releaseEscrow(parcel.id, {
        refundCents: amounts.refundCents,
        driverCredit: {
          kind: 'cancellation_share',
          userId: parcel.driverId,
          amountCents: amounts.driverShareCents,
        },
      });
      // Hayon keeps no fee, even when the driver keeps a share.
      await this.invoices.issueCreditNote(parcel);
    } else {
      await this.offerExpiry.expireOffersOfCancelledListing(cancelledParcel);
    }
    // A dispute's decision has its own notification.
    if (parcel.status !== 'disputed') {
      await this.notifications.sendNotifications(
        createCancellationNotifications(parcel, cause.actorRole, amounts),
      );
    }
  }

  private async computePreview(userId: string, parcel: ParcelRow): Promise<CancellationPreview> {
    const role = getPartyRole(parcel, userId);
    if (!canTransition(parcel.status, 'cancelled', role)) {
      throw new ApiError(
        'action_not_allowed',
        `Role ${role} cannot cancel parcel ${parcel.id} in status ${parcel.status}.`,
      );
    }
    const policy = this.getPolicy(parcel, role);
    const paidCents = await this.getPaidCents(parcel);
    return {
      parcel: toParcelSummary(parcel),
      role,
      policy,
      paidCents,
      ...dividePayment(paidCents, policy),
      freeCancellationEndsAt: getFreeCancellationEnd(parcel.pickupDate ?? parcel.windowStart),
    };
  }

  private getPolicy(parcel: ParcelRow, role: PartyRole): CancellationPolicy {
    if (!hasBooking(parcel)) {
      return 'unbooked';
    }
    return role === 'driver' ? 'by_driver' : getSenderPolicy(parcel.pickupDate, this.clock.now());
  }

  private async getPaidCents(parcel: ParcelRow): Promise<number> {
    return hasBooking(parcel) ? (await this.payments.getActivePayment(parcel.id)).amountCents : 0;
  }
}
