import { Body, Controller, Get, Post, Query } from '@nestjs/common';

import { CurrentUser, IdParam, Returns } from '../../common/route.decorators.js';
import type { ScheduleProposal } from '../../database/schema/proposals.js';
import type { UserRow } from '../../database/schema/users.js';
import { type ProposalAnswer, proposalAnswerSchema } from '../parcels/schedule.schemas.js';
import { ScheduleProposalsService } from './schedule-proposals.service.js';
import { SchedulesService } from './schedules.service.js';
import {
  type BookingSchedule,
  bookingScheduleSchema,
  type ScheduleOptions,
  type ScheduleOptionsQuery,
  scheduleOptionsQuerySchema,
  scheduleOptionsSchema,
  type ScheduleProposalForm,
  scheduleProposalFormSchema,
  scheduleProposalSchema,
} from './scheduling.schemas.js';

@Controller()
export class SchedulingController {
  constructor(
    private readonly schedules: SchedulesService,
    private readonly proposals: ScheduleProposalsService,
  ) {}

  @Get('parcels/:parcelId/schedule-options')
  @Returns(scheduleOptionsSchema)
  getScheduleOptions(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Query({ schema: scheduleOptionsQuerySchema }) query: ScheduleOptionsQuery,
  ): Promise<ScheduleOptions> {
    return this.schedules.getScheduleOptions(user.id, parcelId, query.date);
  }

  @Get('parcels/:parcelId/schedule')
  @Returns(bookingScheduleSchema)
  getBookingSchedule(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<BookingSchedule> {
    return this.schedules.getBookingSchedule(user.id, parcelId);
  }

  @Post('parcels/:parcelId/schedule-proposals')
  @Returns(scheduleProposalSchema)
  proposeSchedule(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: scheduleProposalFormSchema }) form: ScheduleProposalForm,
  ): Promise<ScheduleProposal> {
    return this.proposals.proposeSchedule(user.id, parcelId, form);
  }

  @Post('schedule-proposals/:proposalId/answer')
  @Returns(scheduleProposalSchema)
  answerScheduleProposal(
    @CurrentUser() user: UserRow,
    @IdParam('proposalId') proposalId: string,
    @Body({ schema: proposalAnswerSchema }) answer: ProposalAnswer,
  ): Promise<ScheduleProposal> {
    return this.proposals.answerProposal(user.id, proposalId, answer);
  }

  @Post('schedule-proposals/:proposalId/withdraw')
  @Returns(scheduleProposalSchema)
  withdrawScheduleProposal(
    @CurrentUser() user: UserRow,
    @IdParam('proposalId') proposalId: string,
  ): Promise<ScheduleProposal> {
    return this.proposals.withdrawProposal(user.id, proposalId);
  }
}
