import { Injectable } from '@nestjs/common';

import type { ParcelEventRow, ParcelRow, ParcelStatus } from '../../database/schema/parcels.js';
import { LedgerService } from '../ledger/ledger.service.js';
import { hasBooking } from '../parcels/parcel-access.js';
import { computeQuote } from '../parcels/rules/pricing.js';
import { PaymentsService } from '../payments/payments.service.js';
import type { EvidencePhoto, ParcelRecord } from './agent-disputes.schemas.js';
import { DisputesRepository } from './disputes.repository.js';
import { ParcelRecordsRepository } from './parcel-records.repository.js';

/** Gathers a parcel's photos, history and money for an agent. */
@Injectable()
export class ParcelRecordsService {
  constructor(
    private readonly repository: ParcelRecordsRepository,
    private readonly disputes: DisputesRepository,
    private readonly payments: PaymentsService,
    private readonly ledger: LedgerService,
  ) {}

  async getRecord(agentId: string, parcel: ParcelRow): Promise<ParcelRecord> {
    const dispute = await this.disputes.findDispute(parcel.id);
    const payment = await this.repository.findActivePayment(parcel.id);
    const events = await this.repository.listEvents(parcel.id);
    const ticketPhotos = await this.repository.listTicketPhotos(agentId, parcel.id);
    const listTicketPhotoIds = (userId: string | null): string[] =>
      ticketPhotos.filter(({ authorId }) => authorId === userId).map(({ photoId }) => photoId);
    const quote = hasBooking(parcel)
      ? await this.payments.getPaidQuote(parcel)
      : computeQuote(parcel.suggestedPriceCents, parcel.coverLevelCents);
    const amountsByStatus: Partial<Record<ParcelStatus, number>> = {
      booked: quote.totalCents,
      disputed: dispute && dispute.claimCents > 0 ? dispute.claimCents : undefined,
    };
    return {
      evidence: await this.listEvidence([
        { kind: 'listing', photoIds: parcel.photoIds },
        { kind: 'pickup', photoIds: listEventPhotoIds(events, 'picked_up') },
        { kind: 'delivery', photoIds: listEventPhotoIds(events, 'delivered') },
        { kind: 'claim', photoIds: dispute?.photoIds ?? [] },
        { kind: 'sender_thread', photoIds: listTicketPhotoIds(parcel.senderId) },
        { kind: 'driver_thread', photoIds: listTicketPhotoIds(parcel.driverId) },
      ]),
      history: events.map((event) => ({
        ...event,
        amountCents: amountsByStatus[event.status] ?? null,
      })),
      money: {
        quote,
        paymentStatus: payment?.status ?? null,
        escrowCents: await this.ledger.getEscrowBalance(parcel.id),
        movements: await this.repository.listLedgerEntries(parcel.id),
      },
    };
  }

  /** Leaves out the photos that an account's deletion has erased. */
  private async listEvidence(
    groups: { kind: EvidencePhoto['kind']; photoIds: string[] }[],
  ): Promise<EvidencePhoto[]> {
    const photos = await this.repository.listPhotos(groups.flatMap(({ photoIds }) => photoIds));
    const uploadTimes = new Map(photos.map((photo) => [photo.id, photo.createdAt]));
    return groups.flatMap(({ kind, photoIds }) =>
      photoIds.flatMap((photoId) => {
        const uploadedAt = uploadTimes.get(photoId);
        return uploadedAt ? { kind, photoId, uploadedAt } : [];
      }),
    );
  }
}

function listEventPhotoIds(events: ParcelEventRow[], status: ParcelStatus): string[] {
  return events.filter((event) => event.status === status).flatMap(({ photoId }) => photoId ?? []);
}
