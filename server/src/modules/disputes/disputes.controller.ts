import { Body, Controller, Get, Post, Put } from '@nestjs/common';

import { CurrentUser, IdParam, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { DisputeOpeningService } from './dispute-opening.service.js';
import {
  type ClaimForm,
  claimFormSchema,
  type Dispute,
  disputeSchema,
  type DisputeTerms,
  disputeTermsSchema,
  type ProblemForm,
  problemFormSchema,
} from './disputes.schemas.js';
import { DisputesService } from './disputes.service.js';

@Controller('parcels/:parcelId')
export class DisputesController {
  constructor(
    private readonly disputes: DisputesService,
    private readonly opening: DisputeOpeningService,
  ) {}

  @Get('dispute-terms')
  @Returns(disputeTermsSchema)
  getDisputeTerms(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<DisputeTerms> {
    return this.disputes.getTerms(user.id, parcelId);
  }

  @Post('dispute')
  @Returns(disputeSchema)
  async reportProblem(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: problemFormSchema }) form: ProblemForm,
  ): Promise<Dispute> {
    await this.opening.reportProblem(user.id, parcelId, form);
    return this.disputes.getDispute(user.id, parcelId);
  }

  @Put('dispute/claim')
  @Returns(disputeSchema)
  addClaim(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: claimFormSchema }) { claimCents }: ClaimForm,
  ): Promise<Dispute> {
    return this.disputes.addClaim(user.id, parcelId, claimCents);
  }

  @Get('dispute')
  @Returns(disputeSchema)
  getDispute(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<Dispute> {
    return this.disputes.getDispute(user.id, parcelId);
  }
}
