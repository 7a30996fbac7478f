import { Controller, Post } from '@nestjs/common';

import { CurrentUser, IdParam, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { type Shipment, shipmentSchema } from '../parcels/shipments.schemas.js';
import { ShipmentsService } from '../parcels/shipments.service.js';
import { RepublishingService } from './republishing.service.js';

@Controller()
export class RepublishingController {
  constructor(
    private readonly republishing: RepublishingService,
    private readonly shipments: ShipmentsService,
  ) {}

  @Post('parcels/:parcelId/republish')
  @Returns(shipmentSchema)
  async republishParcel(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<Shipment> {
    const copyParcelId = await this.republishing.republishParcel(user.id, parcelId);
    return this.shipments.getShipment(user.id, copyParcelId);
  }
}
