import { Injectable } from '@nestjs/common';

import { ApiError, type ErrorBody } from '../../common/errors/api-error.js';
import { assertExpected } from '../../common/preconditions.js';
import { OffersService } from '../offers/offers.service.js';
import { TripsRepository } from './trips.repository.js';
import type { OfferOutcome, TripOffersForm } from './trips.schemas.js';

@Injectable()
export class TripOffersService {
  constructor(
    private readonly repository: TripsRepository,
    private readonly offers: OffersService,
  ) {}

  /** Each offer has a transaction of its own, so a refusal rolls back no other. */
  async sendOffers(driverId: string, form: TripOffersForm): Promise<OfferOutcome[]> {
    await this.assertParcelsUnchanged(driverId, form);
    const outcomes: OfferOutcome[] = [];
    for (const { parcelId, ...offerForm } of form.offers) {
      const refusal = await this.offers
        .createOffer(driverId, parcelId, offerForm)
        .then(() => null, toRefusal);
      outcomes.push({ parcelId, refusal });
    }
    return outcomes;
  }

  /** The load and times of a plan depend on all of its parcels, so one change refuses it whole. */
  private async assertParcelsUnchanged(
    driverId: string,
    { offers }: TripOffersForm,
  ): Promise<void> {
    const targets = await this.repository.listOfferTargets(
      driverId,
      offers.map((offer) => offer.parcelId),
    );
    // A repeat must report the offers that its first attempt sent.
    if (targets.some((target) => target.offerId !== null)) {
      return;
    }
    for (const { parcelId, version } of targets) {
      const offer = offers.find((other) => other.parcelId === parcelId);
      assertExpected(`The version of parcel ${parcelId}`, offer?.expectedVersion, version);
    }
  }
}

function toRefusal(error: unknown): ErrorBody {
  if (error instanceof ApiError) {
    return error.body;
  }
  throw error;
}
