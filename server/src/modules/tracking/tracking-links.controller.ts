import { Controller, Delete, Get, Param, Put } from '@nestjs/common';

import type { Page } from '../../common/pagination.js';
import {
  CurrentUser,
  IdParam,
  PublishesToCaller,
  Returns,
  ReturnsNothing,
} from '../../common/route.decorators.js';
import type { StopName } from '../../database/schema/tracking.js';
import type { UserRow } from '../../database/schema/users.js';
import { stopNameSchema } from '../driver-positions/driver-positions.schemas.js';
import {
  type TrackingLink,
  trackingLinkPageSchema,
  trackingLinkSchema,
} from './tracking.schemas.js';
import { TrackingLinksService } from './tracking-links.service.js';

@Controller('parcels/:parcelId/tracking-links')
export class TrackingLinksController {
  constructor(private readonly links: TrackingLinksService) {}

  @Get()
  @Returns(trackingLinkPageSchema)
  async listTrackingLinks(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<Page<TrackingLink>> {
    return { items: await this.links.listLinks(user.id, parcelId), nextCursor: null };
  }

  @Put(':stopName')
  @Returns(trackingLinkSchema)
  @PublishesToCaller('parcel')
  createTrackingLink(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Param('stopName', { schema: stopNameSchema }) stopName: StopName,
  ): Promise<TrackingLink> {
    return this.links.createLink(user.id, parcelId, stopName);
  }

  @Delete(':stopName')
  @ReturnsNothing()
  @PublishesToCaller('parcel')
  revokeTrackingLink(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Param('stopName', { schema: stopNameSchema }) stopName: StopName,
  ): Promise<void> {
    return this.links.revokeLink(user.id, parcelId, stopName);
  }
}
