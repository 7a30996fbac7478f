import { Body, Controller, Get, Post } from '@nestjs/common';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import { CurrentUser, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { DeliveryDaysService } from './delivery-days.service.js';
import { TripOffersService } from './trip-offers.service.js';
import { TripPlansService } from './trip-plans.service.js';
import {
  type DeliveryDayPage,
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

@Controller()
export class TripsController {
  constructor(
    private readonly plans: TripPlansService,
    private readonly offers: TripOffersService,
    private readonly deliveryDays: DeliveryDaysService,
  ) {}

  @Post('trips/plan')
  @LimitedAs('computation')
  @Returns(tripPlanSchema)
  planTrip(
    @CurrentUser() user: UserRow,
    @Body({ schema: tripFormSchema }) form: TripForm,
  ): Promise<TripPlan> {
    return this.plans.planTrip(user, form);
  }

  @Post('trips/offers')
  @Returns(offerOutcomesSchema)
  async sendTripOffers(
    @CurrentUser() user: UserRow,
    @Body({ schema: tripOffersFormSchema }) form: TripOffersForm,
  ): Promise<{ outcomes: OfferOutcome[] }> {
    return { outcomes: await this.offers.sendOffers(user.id, form) };
  }

  @Get('delivery-days')
  @LimitedAs('computation')
  @Returns(deliveryDayPageSchema)
  listDeliveryDays(@CurrentUser() user: UserRow): Promise<DeliveryDayPage> {
    return this.deliveryDays.listDeliveryDays(user.id);
  }
}
