import { Body, Controller, Post, Put } from '@nestjs/common';

import { CurrentUser, IdParam, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { type ProposalAnswer, proposalAnswerSchema } from '../parcels/schedule.schemas.js';
import { NegotiationService } from './negotiation.service.js';
import {
  type Offer,
  offerSchema,
  type OfferUpdate,
  offerUpdateSchema,
  type PriceProposalForm,
  priceProposalFormSchema,
} from './offers.schemas.js';
import { toOffer } from './offers.views.js';

@Controller('offers/:offerId')
export class NegotiationController {
  constructor(private readonly negotiation: NegotiationService) {}

  @Put()
  @Returns(offerSchema)
  async updateOffer(
    @CurrentUser() user: UserRow,
    @IdParam('offerId') offerId: string,
    @Body({ schema: offerUpdateSchema }) update: OfferUpdate,
  ): Promise<Offer> {
    return toOffer(await this.negotiation.updateOffer(user.id, offerId, update));
  }

  @Post('price-proposals')
  @Returns(offerSchema)
  async proposePrice(
    @CurrentUser() user: UserRow,
    @IdParam('offerId') offerId: string,
    @Body({ schema: priceProposalFormSchema }) form: PriceProposalForm,
  ): Promise<Offer> {
    return toOffer(await this.negotiation.proposePrice(user.id, offerId, form));
  }

  @Post('price-proposals/:proposalId/answer')
  @Returns(offerSchema)
  async answerPriceProposal(
    @CurrentUser() user: UserRow,
    @IdParam('offerId') offerId: string,
    @IdParam('proposalId') proposalId: string,
    @Body({ schema: proposalAnswerSchema }) answer: ProposalAnswer,
  ): Promise<Offer> {
    return toOffer(
      await this.negotiation.answerPriceProposal(user.id, { offerId, proposalId }, answer),
    );
  }
}
