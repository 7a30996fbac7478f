import { Controller, Get, Query } from '@nestjs/common';

import type { Page } from '../../common/pagination.js';
import { CurrentUser, IdParam, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type Shipment,
  shipmentPageSchema,
  type ShipmentQuery,
  shipmentQuerySchema,
  shipmentSchema,
  type ShipmentSummary,
} from './shipments.schemas.js';
import { ShipmentsService } from './shipments.service.js';

@Controller('shipments')
export class ShipmentsController {
  constructor(private readonly shipments: ShipmentsService) {}

  @Get()
  @Returns(shipmentPageSchema)
  listShipments(
    @CurrentUser() user: UserRow,
    @Query({ schema: shipmentQuerySchema }) query: ShipmentQuery,
  ): Promise<Page<ShipmentSummary>> {
    return this.shipments.listShipments(user.id, query);
  }

  @Get(':parcelId')
  @Returns(shipmentSchema)
  getShipment(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<Shipment> {
    return this.shipments.getShipment(user.id, parcelId);
  }
}
