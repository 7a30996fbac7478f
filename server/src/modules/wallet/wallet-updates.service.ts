import { Injectable, type OnModuleInit } from '@nestjs/common';

import { hasBooking } from '../parcels/parcel-access.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersService } from '../users/users.service.js';

/** Tells open apps when a parcel or a suspension has changed what a wallet shows. */
@Injectable()
export class WalletUpdatesService implements OnModuleInit {
  constructor(
    private readonly parcelStatus: ParcelStatusService,
    private readonly users: UsersService,
    private readonly realtime: RealtimeService,
  ) {}

  onModuleInit(): void {
    this.users.statusListeners.addListener((user) => this.publishChange('wallet', user.id));
    this.parcelStatus.transitionListeners.addListener(async ({ parcel }) => {
      if (!hasBooking(parcel)) {
        return;
      }
      if (parcel.status === 'booked') {
        await this.publishChange('wallet', parcel.driverId);
      }
      // The sender's figures change too: by a cover claim, and by the CO2 total.
      if (parcel.status === 'completed' || parcel.status === 'cancelled') {
        for (const userId of [parcel.senderId, parcel.driverId]) {
          await this.publishChange('wallet', userId);
          await this.publishChange('account', userId);
        }
      }
    });
  }

  private publishChange(resource: 'wallet' | 'account', userId: string): Promise<void> {
    return this.realtime.publishChange({ resource, id: userId }, [userId]);
  }
}
