import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { Database } from '../../database/database.js';
import { DeadlinesService } from '../jobs/deadlines.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { ArrivalNoticesRepository } from './arrival-notices.repository.js';
import { createArrivalNotification } from './driver-positions.notifications.js';
import { DriverPositionsRepository, type Sharing } from './driver-positions.repository.js';
import { isArrivalNear } from './sharing-rules.js';

/** Tells the sender, once for each stop, that the driver is about to arrive. */
@Injectable()
export class ArrivalNoticesService implements OnModuleInit {
  constructor(
    private readonly repository: ArrivalNoticesRepository,
    private readonly positions: DriverPositionsRepository,
    private readonly notifications: NotificationsService,
    private readonly deadlines: DeadlinesService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.deadlines.registerDeadline({
      name: 'announce_driver_arrival',
      findOverdueIds: (now) => this.repository.findDueParcelIds(now),
      processOverdue: async (parcelId) => {
        const sharing = await this.positions.findParcelSharing(parcelId, this.clock.now());
        return sharing && this.sendNoticeIfNear(sharing);
      },
    });
  }

  async sendNoticeIfNear(sharing: Sharing): Promise<void> {
    const now = this.clock.now();
    if (!isArrivalNear(sharing.row, now)) {
      return;
    }
    await this.database.runInTransaction(async () => {
      if (await this.repository.recordNotice(sharing.row, now)) {
        await this.notifications.sendNotifications([createArrivalNotification(sharing)]);
      }
    });
  }
}
