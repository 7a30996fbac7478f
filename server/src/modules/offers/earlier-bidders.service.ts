import { Injectable, type OnModuleInit } from '@nestjs/common';

import { ParcelCommandsService } from '../parcels/parcel-commands.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { OfferEventsService } from './offer-events.service.js';
import { OffersRepository } from './offers.repository.js';

/** Tells the drivers who offered on a cancelled parcel that it is published again. */
@Injectable()
export class EarlierBiddersService implements OnModuleInit {
  constructor(
    private readonly repository: OffersRepository,
    private readonly events: OfferEventsService,
    private readonly parcels: ParcelsRepository,
    private readonly parcelCommands: ParcelCommandsService,
  ) {}

  onModuleInit(): void {
    this.parcelCommands.copyListeners.addListener(async ({ original, copyParcelId }) =>
      this.events.announceReopening(
        await this.parcels.getParcel(copyParcelId),
        await this.repository.listEarlierBidderIds(original),
      ),
    );
  }
}
