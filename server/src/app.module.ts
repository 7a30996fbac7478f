import { Module } from '@nestjs/common';

import { AuthModule } from './modules/auth/auth.module.js';
import { HealthModule } from './modules/health/health.module.js';
import { NotificationsModule } from './modules/notifications/notifications.module.js';
import { PlacesModule } from './modules/places/places.module.js';

/** Lists the top modules; each imports the ones below it. */
@Module({ imports: [AuthModule, HealthModule, NotificationsModule, PlacesModule] })
export class AppModule {}
