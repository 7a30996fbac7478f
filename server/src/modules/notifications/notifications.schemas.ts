import { z } from 'zod';

import { textSchema } from '../../common/field-schemas.js';
import { devicePlatformEnum, notificationGroupEnum } from '../../database/schema/notifications.js';

const notificationGroupSchema = z
  .enum(notificationGroupEnum.enumValues)
  .meta({ id: 'NotificationGroup' });

/** The payload of `notification.new`. */
export const bannerSchema = z
  .object({
    id: z.string(),
    group: notificationGroupSchema,
    title: z.string(),
    body: z.string(),
    url: z.string(),
  })
  .meta({ id: 'Banner' });

export const notificationSettingsSchema = z
  .object({
    mutedGroups: z.array(notificationGroupSchema).max(notificationGroupEnum.enumValues.length),
  })
  .meta({ id: 'NotificationSettings' });
export type NotificationSettings = z.output<typeof notificationSettingsSchema>;

export const deviceTokenSchema = z
  .object({ token: textSchema.min(1).max(500), platform: z.enum(devicePlatformEnum.enumValues) })
  .meta({ id: 'DeviceToken' });
export type DeviceToken = z.output<typeof deviceTokenSchema>;
