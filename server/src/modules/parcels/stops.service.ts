import { isDeepStrictEqual } from 'node:util';

import { Injectable } from '@nestjs/common';

import { createValidationError } from '../../common/errors/validation-error.js';
import type { Stop } from '../../database/schema/parcels.js';
import { PlacesService } from '../places/places.service.js';
import { RoutingService } from '../routing/routing.service.js';
import { toStopForm } from './parcel-form.js';
import type { StopForm } from './parcel-form.schemas.js';
import { isPinInRange, isSameAddress, MAX_PIN_DISTANCE_KM } from './rules/stops.js';

type StopPair<Value> = Record<'pickup' | 'drop', Value>;

@Injectable()
export class StopsService {
  constructor(
    private readonly places: PlacesService,
    private readonly routing: RoutingService,
  ) {}

  /** Resolves both ends of a parcel, and refuses a pair between which nothing can be carried. */
  async resolveStops(
    forms: StopPair<StopForm>,
    currentStops?: StopPair<Stop>,
  ): Promise<StopPair<Stop>> {
    const pickup = await this.resolveStop('pickup', forms.pickup, currentStops?.pickup);
    const drop = await this.resolveStop('drop', forms.drop, currentStops?.drop);
    if (isSameAddress(pickup, drop)) {
      throw createValidationError([{ field: 'drop.addressLine', code: 'same_address' }]);
    }
    return { pickup, drop };
  }

  /**
   * Adds the gazetteer's town and position to `form`. Errors name the fields under `fieldName`.
   * `currentStop` keeps its own while its place and pin are unchanged, whatever was imported since.
   */
  async resolveStop(fieldName: string, form: StopForm, currentStop?: Stop): Promise<Stop> {
    const { pin, ...fields } = form;
    if (
      currentStop?.placeId === form.placeId &&
      isDeepStrictEqual(toStopForm(currentStop).pin, pin)
    ) {
      return { ...currentStop, ...fields };
    }

    const place = await this.places.findPlace(form.placeId);
    if (!place) {
      throw createValidationError([{ field: `${fieldName}.placeId`, code: 'unknown_place' }]);
    }
    if (pin && !isPinInRange(pin, place)) {
      throw createValidationError([
        { field: `${fieldName}.pin`, code: 'pin_too_far', limit: MAX_PIN_DISTANCE_KM },
      ]);
    }
    const accessErrorCode = this.routing.findAccessError(pin ?? place);
    if (accessErrorCode) {
      const field = `${fieldName}.${pin ? 'pin' : 'placeId'}`;
      throw createValidationError([{ field, code: accessErrorCode }]);
    }
    const [postcode = null, ...otherPostcodes] = place.postcodes;
    const { latitude, longitude } = pin ?? place;
    return {
      ...fields,
      townName: place.townLabel,
      postcode: otherPostcodes.length === 0 ? postcode : null,
      latitude,
      longitude,
      isApproximate: !pin && (place.isApproximate || place.streetName === null),
      isPinned: pin !== null,
    };
  }
}
