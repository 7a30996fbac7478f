import { Injectable } from '@nestjs/common';

import { type PlanePoint, projectCoordinates, roundCoordinates } from '../../common/coordinates.js';
import { createValidationError } from '../../common/errors/validation-error.js';
import { AlertMatchingService } from '../alerts/alert-matching.service.js';
import { canCarryItem, computeVolumeM3, deriveSizeClass } from '../parcels/rules/item-size.js';
import { computeQuote, COVER_LEVELS_CENTS } from '../parcels/rules/pricing.js';
import type { Quote } from '../payments/quote.js';
import { PlacesService } from '../places/places.service.js';
import { RoutingService } from '../routing/routing.service.js';
import { DEFAULT_VEHICLES } from '../users/vehicles.js';
import type { PriceEstimate, PriceQuery, SizeEstimate, SizeQuery } from './estimates.schemas.js';
import { computePriceRange } from './price-range.js';

/** Previews for a parcel form that is still being filled in. */
@Injectable()
export class EstimatesService {
  constructor(
    private readonly places: PlacesService,
    private readonly routing: RoutingService,
    private readonly alertMatching: AlertMatchingService,
  ) {}

  estimateSize({ weightKg = 0, ...dimensions }: SizeQuery): SizeEstimate {
    const item = { ...dimensions, weightKg, volumeM3: getVolumeM3(dimensions) };
    const smallestVehicle = DEFAULT_VEHICLES.find((vehicle) => canCarryItem(vehicle, item));
    return { sizeClass: deriveSizeClass(item), smallestVehicleType: smallestVehicle?.type ?? null };
  }

  async estimatePrice(senderId: string, query: PriceQuery): Promise<PriceEstimate> {
    const pickup = await this.locatePlace('pickupPlaceId', query.pickupPlaceId);
    const drop = await this.locatePlace('dropPlaceId', query.dropPlaceId);
    const distanceKm = Math.round(this.routing.getLeg(pickup, drop).distanceKm);
    const volumeM3 = getVolumeM3(query);
    return {
      distanceKm,
      ...computePriceRange({
        distanceKm,
        sizeClass: deriveSizeClass(query),
        volumeM3,
        urgent: query.urgency === 'urgent',
      }),
      alertedDriverCount: await this.alertMatching.countAlertedDrivers({
        ...query,
        pickup,
        drop,
        senderId,
        windowEnd: query.windowStart,
        volumeM3,
        weightKg: 0,
      }),
    };
  }

  listCoverQuotes(priceCents: number): Quote[] {
    return COVER_LEVELS_CENTS.map((coverLevelCents) => computeQuote(priceCents, coverLevelCents));
  }

  private async locatePlace(fieldName: string, placeId: string): Promise<PlanePoint> {
    const place = await this.places.findPlace(placeId);
    if (!place) {
      throw createValidationError([{ field: fieldName, code: 'unknown_place' }]);
    }
    const accessErrorCode = this.routing.findAccessError(place);
    if (accessErrorCode) {
      throw createValidationError([{ field: fieldName, code: accessErrorCode }]);
    }
    return projectCoordinates(roundCoordinates(place));
  }
}

function getVolumeM3(query: SizeQuery): number {
  return query.volumeM3 ?? computeVolumeM3(query);
}
