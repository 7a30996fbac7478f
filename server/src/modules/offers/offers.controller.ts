import { Body, Controller, Get, Post, Query } from '@nestjs/common';

import { type Page, type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import { CurrentUser, IdParam, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { type StageQuery, stageQuerySchema } from '../parcels/parcels.schemas.js';
import { OffersRepository } from './offers.repository.js';
import {
  type Delivery,
  deliveryPageSchema,
  type Offer,
  type OfferForm,
  offerFormSchema,
  offerSchema,
  type OwnOffer,
  ownOfferSchema,
  type ReceivedOffer,
  receivedOfferPageSchema,
} from './offers.schemas.js';
import { OffersService } from './offers.service.js';

@Controller()
export class OffersController {
  constructor(
    private readonly offers: OffersService,
    private readonly repository: OffersRepository,
  ) {}

  @Post('parcels/:parcelId/offers')
  @Returns(offerSchema)
  createOffer(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: offerFormSchema }) form: OfferForm,
  ): Promise<Offer> {
    return this.offers.createOffer(user.id, parcelId, form);
  }

  @Get('parcels/:parcelId/offers')
  @Returns(receivedOfferPageSchema)
  listReceivedOffers(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ReceivedOffer>> {
    return this.offers.listReceivedOffers(user.id, parcelId, query);
  }

  @Get('parcels/:parcelId/own-offer')
  @Returns(ownOfferSchema)
  async getOwnOffer(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<OwnOffer> {
    return { offer: (await this.repository.findLatestOffer(parcelId, user.id)) ?? null };
  }

  @Post('offers/:offerId/accept')
  @Returns(offerSchema)
  acceptOffer(@CurrentUser() user: UserRow, @IdParam('offerId') offerId: string): Promise<Offer> {
    return this.offers.acceptOffer(user.id, offerId);
  }

  @Post('offers/:offerId/decline')
  @Returns(offerSchema)
  declineOffer(@CurrentUser() user: UserRow, @IdParam('offerId') offerId: string): Promise<Offer> {
    return this.offers.declineOffer(user.id, offerId);
  }

  @Post('offers/:offerId/withdraw')
  @Returns(offerSchema)
  withdrawOffer(@CurrentUser() user: UserRow, @IdParam('offerId') offerId: string): Promise<Offer> {
    return this.offers.withdrawOffer(user.id, offerId);
  }

  @Get('deliveries')
  @Returns(deliveryPageSchema)
  listDeliveries(
    @CurrentUser() user: UserRow,
    @Query({ schema: stageQuerySchema }) query: StageQuery,
  ): Promise<Page<Delivery>> {
    return this.offers.listDeliveries(user.id, query);
  }
}
