import { Body, Controller, Delete, Get, Post, Query } from '@nestjs/common';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import { type Page, type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import {
  CurrentUser,
  IdParam,
  PublishesToCaller,
  Returns,
  ReturnsNothing,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type Invitation,
  invitationPageSchema,
  type MatchingDrivers,
  matchingDriversSchema,
  type NewInvitation,
  newInvitationSchema,
} from './invitations.schemas.js';
import { InvitationsService } from './invitations.service.js';

@Controller()
export class InvitationsController {
  constructor(private readonly invitations: InvitationsService) {}

  @Get('parcels/:parcelId/matching-drivers')
  @LimitedAs('computation')
  @Returns(matchingDriversSchema)
  listMatchingDrivers(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<MatchingDrivers> {
    return this.invitations.listMatchingDrivers(user.id, parcelId);
  }

  @Post('parcels/:parcelId/invitations')
  @ReturnsNothing()
  inviteDriver(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: newInvitationSchema }) { driverId }: NewInvitation,
  ): Promise<void> {
    return this.invitations.inviteDriver(user.id, parcelId, driverId);
  }

  @Get('invitations')
  @Returns(invitationPageSchema)
  listInvitations(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Invitation>> {
    return this.invitations.listInvitations(user.id, query);
  }

  @Delete('invitations/:parcelId')
  @ReturnsNothing()
  @PublishesToCaller('parcel')
  dismissInvitation(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<void> {
    return this.invitations.dismissInvitation(user.id, parcelId);
  }
}
