import { Module } from '@nestjs/common';

import { NotificationsModule } from '../notifications/notifications.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { RealtimeModule } from '../realtime/realtime.module.js';
import { SearchModule } from '../search/search.module.js';
import { InvitationsController } from './invitations.controller.js';
import { InvitationsRepository } from './invitations.repository.js';
import { InvitationsService } from './invitations.service.js';
import { MatchingDriversRepository } from './matching-drivers.repository.js';
import { MatchingDriversService } from './matching-drivers.service.js';

@Module({
  imports: [NotificationsModule, ParcelsModule, RealtimeModule, SearchModule],
  controllers: [InvitationsController],
  providers: [
    InvitationsRepository,
    InvitationsService,
    MatchingDriversRepository,
    MatchingDriversService,
  ],
})
export class InvitationsModule {}
