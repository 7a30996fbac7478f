import { Body, Controller, Get, Post } from '@nestjs/common';

import { CurrentUser, IdParam, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type HandoverForm,
  handoverFormSchema,
  type RouteSheet,
  routeSheetSchema,
} from './handover.schemas.js';
import { HandoverService } from './handover.service.js';
import { RouteSheetsService } from './route-sheets.service.js';

@Controller('parcels/:parcelId')
export class HandoverController {
  constructor(
    private readonly handover: HandoverService,
    private readonly routeSheets: RouteSheetsService,
  ) {}

  @Get('route-sheet')
  @Returns(routeSheetSchema)
  getRouteSheet(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<RouteSheet> {
    return this.routeSheets.getRouteSheet(user.id, parcelId);
  }

  @Post('handovers')
  @Returns(routeSheetSchema)
  async submitHandover(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: handoverFormSchema }) form: HandoverForm,
  ): Promise<RouteSheet> {
    await this.handover.submitHandover(user.id, parcelId, form);
    return this.routeSheets.getRouteSheet(user.id, parcelId);
  }
}
