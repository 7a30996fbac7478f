import { Body, Controller, Get, Put } from '@nestjs/common';

import {
  CurrentSession,
  CurrentUser,
  PublishesToCaller,
  Returns,
  ReturnsNothing,
  type Session,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { DeviceTokensRepository } from './device-tokens.repository.js';
import { NotificationsRepository } from './notifications.repository.js';
import {
  type DeviceToken,
  deviceTokenSchema,
  type NotificationSettings,
  notificationSettingsSchema,
} from './notifications.schemas.js';

@Controller('me')
export class NotificationsController {
  constructor(
    private readonly notifications: NotificationsRepository,
    private readonly deviceTokens: DeviceTokensRepository,
  ) {}

  @Get('notification-settings')
  @Returns(notificationSettingsSchema)
  async getNotificationSettings(@CurrentUser() user: UserRow): Promise<NotificationSettings> {
    const [recipient] = await this.notifications.findRecipients([user.id]);
    return { mutedGroups: recipient?.mutedGroups ?? [] };
  }

  @Put('notification-settings')
  @Returns(notificationSettingsSchema)
  @PublishesToCaller('settings')
  async updateNotificationSettings(
    @CurrentUser() user: UserRow,
    @Body({ schema: notificationSettingsSchema }) settings: NotificationSettings,
  ): Promise<NotificationSettings> {
    await this.notifications.replaceMutedGroups(user.id, settings.mutedGroups);
    return this.getNotificationSettings(user);
  }

  @Put('device-token')
  @ReturnsNothing()
  registerDeviceToken(
    @CurrentSession() session: Session,
    @Body({ schema: deviceTokenSchema }) deviceToken: DeviceToken,
  ): Promise<void> {
    return this.deviceTokens.replaceSessionToken({ ...deviceToken, sessionId: session.id });
  }
}
