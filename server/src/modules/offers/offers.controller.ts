import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { ApiBody } from '@nestjs/swagger';

import { type Page, type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import { CurrentUser, IdParam, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { type StageQuery, stageQuerySchema } from '../parcels/parcels.schemas.js';
import { OfferListsService } from './offer-lists.service.js';
import {
  type Delivery,
  deliveryPageSchema,
  type Offer,
  type OfferAcceptance,
  offerAcceptanceSchema,
  type OfferForm,
  offerFormSchema,
  offerSchema,
  type OwnOffer,
  ownOfferSchema,
  type ReceivedOffer,
  receivedOfferPageSchema,
} from './offers.schemas.js';
import { OffersService } from './offers.service.js';
import { toOffer } from './offers.views.js';

@Controller()
export class OffersController {
  constructor(
    private readonly offers: OffersService,
    private readonly lists: OfferListsService,
  ) {}

  @Post('parcels/:parcelId/offers')
  @Returns(offerSchema)
  async createOffer(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: offerFormSchema }) form: OfferForm,
  ): Promise<Offer> {
    return toOffer(await this.offers.createOffer(user.id, parcelId, form));
  }

  @Get('parcels/:parcelId/offers')
  @Returns(receivedOfferPageSchema)
  listReceivedOffers(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<ReceivedOffer>> {
    return this.lists.listReceivedOffers(user.id, parcelId, query);
  }

  @Get('parcels/:parcelId/own-offer')
  @Returns(ownOfferSchema)
  getOwnOffer(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<OwnOffer> {
    return this.lists.getOwnOffer(user.id, parcelId);
  }

  @Post('offers/:offerId/accept')
  @Returns(offerSchema)
  @ApiBody({ required: false })
  async acceptOffer(
    @CurrentUser() user: UserRow,
    @IdParam('offerId') offerId: string,
    @Body({ schema: offerAcceptanceSchema.optional() }) acceptance?: OfferAcceptance,
  ): Promise<Offer> {
    return toOffer(await this.offers.acceptOffer(user.id, offerId, acceptance?.expectedVersion));
  }

  @Post('offers/:offerId/decline')
  @Returns(offerSchema)
  async declineOffer(
    @CurrentUser() user: UserRow,
    @IdParam('offerId') offerId: string,
  ): Promise<Offer> {
    return toOffer(await this.offers.declineOffer(user.id, offerId));
  }

  @Post('offers/:offerId/withdraw')
  @Returns(offerSchema)
  async withdrawOffer(
    @CurrentUser() user: UserRow,
    @IdParam('offerId') offerId: string,
  ): Promise<Offer> {
    return toOffer(await this.offers.withdrawOffer(user.id, offerId));
  }

  @Get('deliveries')
  @Returns(deliveryPageSchema)
  listDeliveries(
    @CurrentUser() user: UserRow,
    @Query({ schema: stageQuerySchema }) query: StageQuery,
  ): Promise<Page<Delivery>> {
    return this.lists.listDeliveries(user.id, query);
  }
}
