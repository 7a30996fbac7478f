import { Body, Controller, Get, Post } from '@nestjs/common';

import { CurrentUser, IdParam, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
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
  constructor(private readonly disputes: DisputesService) {}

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
  reportProblem(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: problemFormSchema }) form: ProblemForm,
  ): Promise<Dispute> {
    return this.disputes.reportProblem(user.id, parcelId, form);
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
