import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { sessions } from './auth.js';
import { createIdColumn, createInstantColumn } from './columns.js';
import { createUserIdColumn } from './users.js';

export const notificationGroupEnum = pgEnum('notification_group', [
  'alerts',
  'offers',
  'deliveries',
  'messages',
  'payouts',
  'support',
]);
export const devicePlatformEnum = pgEnum('device_platform', ['ios', 'android']);

/** A rendered notification, which its banner, push and e-mail read. Cleanup deletes it. */
export const notifications = pgTable('notifications', {
  id: createIdColumn(),
  userId: createUserIdColumn().notNull(),
  group: notificationGroupEnum().notNull(),
  title: text().notNull(),
  body: text().notNull(),
  url: text().notNull(),
  createdAt: createInstantColumn().notNull(),
});
export type NotificationRow = typeof notifications.$inferSelect;
export type NotificationGroup = NotificationRow['group'];

export const mutedNotificationGroups = pgTable(
  'muted_notification_groups',
  {
    userId: createUserIdColumn().notNull(),
    group: notificationGroupEnum().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.group] })],
);

/** A token belongs to a session, so signing out removes it. */
export const deviceTokens = pgTable(
  'device_tokens',
  {
    token: text().primaryKey(),
    platform: devicePlatformEnum().notNull(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
  },
  (table) => [index().on(table.sessionId)],
);
export type DeviceTokenRow = typeof deviceTokens.$inferSelect;
