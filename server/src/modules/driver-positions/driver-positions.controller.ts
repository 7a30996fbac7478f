import { Body, Controller, Delete, Get, Put } from '@nestjs/common';

import type { Coordinates } from '../../common/coordinates.js';
import {
  AgentOnly,
  CurrentSession,
  CurrentUser,
  IdParam,
  Returns,
  ReturnsNothing,
  type Session,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { ArrivalsService } from './arrivals.service.js';
import {
  type ArrivalState,
  arrivalStateSchema,
  driverPositionSchema,
  type SharingForm,
  sharingFormSchema,
  type SharingState,
  sharingStateSchema,
} from './driver-positions.schemas.js';
import { PositionReportsService } from './position-reports.service.js';
import { SharingService } from './sharing.service.js';

@Controller()
export class DriverPositionsController {
  constructor(
    private readonly sharing: SharingService,
    private readonly reports: PositionReportsService,
    private readonly arrivals: ArrivalsService,
  ) {}

  @Get('me/position-sharing')
  @Returns(sharingStateSchema)
  getPositionSharing(@CurrentSession() session: Session): Promise<SharingState> {
    return this.sharing.getSharingState(session);
  }

  @Put('parcels/:parcelId/position-sharing')
  @Returns(sharingStateSchema)
  async startPositionSharing(
    @CurrentSession() session: Session,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: sharingFormSchema }) form: SharingForm,
  ): Promise<SharingState> {
    await this.sharing.startSharing(session, parcelId, form);
    return this.sharing.getSharingState(session);
  }

  @Delete('parcels/:parcelId/position-sharing')
  @ReturnsNothing()
  stopPositionSharing(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<void> {
    return this.sharing.stopSharing(user.id, parcelId);
  }

  @Put('parcels/:parcelId/driver-position')
  @ReturnsNothing()
  updateDriverPosition(
    @CurrentSession() session: Session,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: driverPositionSchema }) position: Coordinates,
  ): Promise<void> {
    return this.reports.recordPosition(session, parcelId, position);
  }

  @Get('parcels/:parcelId/driver-position')
  @Returns(arrivalStateSchema)
  getDriverPosition(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<ArrivalState> {
    return this.arrivals.getSenderArrivalState(user.id, parcelId);
  }

  @AgentOnly()
  @Get('agent/parcels/:parcelId/driver-position')
  @Returns(arrivalStateSchema)
  getAgentDriverPosition(@IdParam('parcelId') parcelId: string): Promise<ArrivalState> {
    return this.arrivals.getArrivalState(parcelId);
  }
}
