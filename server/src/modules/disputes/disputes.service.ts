import { Injectable } from '@nestjs/common';

import { ApiError, createNotFoundError } from '../../common/errors/api-error.js';
import { Database } from '../../database/database.js';
import { assertRole } from '../parcels/parcel-access.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { toParcelSummary } from '../parcels/parcels.views.js';
import { getViewerRole } from '../parcels/rules/allowed-actions.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { assertAtMost, canAddClaim, listDisputeReasons } from './dispute-rules.js';
import { DisputesRepository } from './disputes.repository.js';
import type { Dispute, DisputeTerms } from './disputes.schemas.js';

/** Disputes as their parties see them. */
@Injectable()
export class DisputesService {
  constructor(
    private readonly repository: DisputesRepository,
    private readonly parcels: ParcelsRepository,
    private readonly realtime: RealtimeService,
    private readonly database: Database,
  ) {}

  async getTerms(senderId: string, parcelId: string): Promise<DisputeTerms> {
    const parcel = await this.parcels.getParcel(parcelId);
    assertRole(parcel, senderId, 'sender');
    return {
      parcel: toParcelSummary(parcel),
      reasons: listDisputeReasons(parcel.status),
      maxClaimCents: parcel.coverLevelCents,
    };
  }

  async getDispute(userId: string, parcelId: string): Promise<Dispute> {
    const { dispute, settlement, parcel } = await this.repository.getDispute(parcelId);
    const viewerRole = getViewerRole(parcel, userId);
    if (viewerRole === 'visitor') {
      throw createNotFoundError('Dispute of parcel', parcelId);
    }
    const ticketId = await this.repository.getTicketId(parcelId, userId);
    const claimableCents = canAddClaim(dispute) ? parcel.coverLevelCents : 0;
    const view = { ...dispute, settlement, viewerRole, ticketId, claimableCents };
    return viewerRole === 'driver' ? hideCoverClaim(view) : view;
  }

  addClaim(senderId: string, parcelId: string, claimCents: number): Promise<Dispute> {
    return this.database.runInTransaction(async () => {
      assertRole(await this.parcels.lockParcel(parcelId), senderId, 'sender');
      const { dispute, parcel } = await this.repository.getDispute(parcelId);
      if (dispute.claimCents !== claimCents) {
        if (!canAddClaim(dispute)) {
          throw new ApiError(
            'action_not_allowed',
            `The dispute of parcel ${parcelId} is settled or already has a claim.`,
          );
        }
        assertAtMost('claimCents', claimCents, parcel.coverLevelCents);
        await this.repository.setClaim(parcelId, claimCents);
        await this.realtime.publishChange({ resource: 'parcel', id: parcelId }, [senderId]);
      }
      return this.getDispute(senderId, parcelId);
    });
  }
}

/** The cover is between the sender and Hayon, and a claim reveals what the item is worth. */
function hideCoverClaim({ settlement, ...dispute }: Dispute): Dispute {
  return {
    ...dispute,
    claimCents: 0,
    claimableCents: 0,
    settlement: settlement && { ...settlement, coverClaimCents: 0 },
  };
}
