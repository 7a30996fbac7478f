import { Body, Controller, Get, Post } from '@nestjs/common';

import type { Page } from '../../common/pagination.js';
import { CurrentUser, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type DeliveryDay,
  deliveryDayPageSchema,
  type OfferOutcome,
  offerOutcomesSchema,
  type TripForm,
  tripFormSchema,
  type TripOffersForm,
  tripOffersFormSchema,
  type TripPlan,
  tripPlanSchema,
} from './trips.schemas.js';
import { TripsService } from './trips.service.js';

@Controller()
export class TripsController {
  constructor(private readonly trips: TripsService) {}

  @Post('trips/plan')
  @Returns(tripPlanSchema)
  planTrip(
    @CurrentUser() user: UserRow,
    @Body({ schema: tripFormSchema }) form: TripForm,
  ): Promise<TripPlan> {
    return this.trips.planTrip(user, form);
  }

  @Post('trips/offers')
  @Returns(offerOutcomesSchema)
  async sendTripOffers(
    @CurrentUser() user: UserRow,
    @Body({ schema: tripOffersFormSchema }) form: TripOffersForm,
  ): Promise<{ outcomes: OfferOutcome[] }> {
    return { outcomes: await this.trips.sendOffers(user.id, form) };
  }

  @Get('delivery-days')
  @Returns(deliveryDayPageSchema)
  async listDeliveryDays(@CurrentUser() user: UserRow): Promise<Page<DeliveryDay>> {
    return { items: await this.trips.listDeliveryDays(user.id), nextCursor: null };
  }
}
