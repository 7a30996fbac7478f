import { describe, expect, it, vi } from 'vitest';

import type { Notification } from '../../src/modules/notifications/notification.js';
import { NotificationsService } from '../../src/modules/notifications/notifications.service.js';
import { createDeferred } from '../support/deferred.js';
import { connectUser } from '../support/sockets.js';
import { finishJobs, runJobs, server, useTestServer } from '../support/test-server.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

async function notifyUsers(users: TestUser[], changes: Partial<Notification> = {}) {
  const texts = {
    en: { title: 'Booked', body: 'Your sofa' },
    fr: { title: 'Réservé', body: 'Votre canapé' },
  };
  await server.app.get(NotificationsService).sendNotifications(
    users.map(({ id }) => ({
      userId: id,
      group: 'deliveries',
      path: 'wallet',
      texts,
      ...changes,
    })),
  );
  await runJobs();
}

async function createMutedUser(group: string) {
  const user = await createUser();
  await user.put('/me/notification-settings', { mutedGroups: [group] }).expect(200);
  return user;
}

/** Runs failed jobs without waiting for their backoff, until none has an attempt left. */
async function runAllRetries() {
  const skipBackoff = () =>
    server.database.pool.query(`
      select from graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where attempts < max_attempts), run_at := now())`);
  // A job that has just failed stays locked, and so cannot be rescheduled, until this returns.
  await finishJobs();
  while ((await skipBackoff()).rowCount) {
    await finishJobs();
  }
}

describe('a notification', () => {
  it('reaches an open app as a banner with its link', async () => {
    const user = await createUser();
    const connection = await connectUser(user);
    await notifyUsers([user]);
    expect(await connection.waitForPayload('notification.new')).toMatchObject({
      title: 'Booked',
      url: 'hayon://wallet',
    });
  });

  it.each([
    ['en', 'Booked'],
    ['fr', 'Réservé'],
  ] as const)("is pushed in the user's language (%s)", async (locale, title) => {
    const user = await createUser({ locale });
    await notifyUsers([user]);
    expect(server.pushSender.listPushes(user.id)).toMatchObject([{ title }]);
  });

  it('is not sent to a deleted user', async () => {
    const user = await createUser({ deletedAt: server.clock.now() });
    await notifyUsers([user]);
    expect(server.pushSender.listPushes(user.id)).toEqual([]);
  });
});

describe('settings', () => {
  it('start with no group muted', async () => {
    const user = await createUser();
    expect((await user.get('/me/notification-settings')).body).toEqual({ mutedGroups: [] });
  });

  it('replace the previous settings', async () => {
    const user = await createMutedUser('alerts');
    await user.put('/me/notification-settings', { mutedGroups: ['offers'] });
    expect((await user.get('/me/notification-settings')).body).toEqual({ mutedGroups: ['offers'] });
  });

  it('stop the pushes of a muted group', async () => {
    const user = await createMutedUser('deliveries');
    await notifyUsers([user]);
    expect(server.pushSender.listPushes(user.id)).toEqual([]);
  });

  it('stop the banners of only the muted group', async () => {
    const user = await createMutedUser('deliveries');
    const connection = await connectUser(user);
    await notifyUsers([user]);
    await notifyUsers([user], { group: 'payouts' });
    expect((await connection.waitForPayload('notification.new')).group).toBe('payouts');
  });

  it('do not stop e-mails', async () => {
    const user = await createMutedUser('deliveries');
    await notifyUsers([user], { isEmailed: true });
    expect(server.inbox.listMails(user.email)).toHaveLength(1);
  });
});

describe('an e-mail', () => {
  it('is sent only for a notification that asks for one', async () => {
    const user = await createUser();
    await notifyUsers([user]);
    expect(server.inbox.listMails(user.email)).toEqual([]);
  });

  it("has a text part in the user's language", async () => {
    const user = await createUser({ locale: 'fr' });
    await notifyUsers([user], { isEmailed: true });
    expect(server.inbox.listMails(user.email)[0]?.text).toContain('Réservé\n\nVotre canapé');
  });

  it('shows markup in a title as text', async () => {
    const user = await createUser();
    const text = { title: '<b>Sofa</b>', body: '' };
    await notifyUsers([user], { isEmailed: true, texts: { en: text, fr: text } });
    expect(server.inbox.listMails(user.email)[0]?.html).toContain('&lt;b&gt;Sofa&lt;/b&gt;');
  });
});

describe('a push', () => {
  it('arrives once after two failures', async () => {
    const user = await createUser();
    server.pushSender.remainingFailureCount = 2;
    await notifyUsers([user]);
    await runAllRetries();
    expect(server.pushSender.listPushes(user.id)).toHaveLength(1);
  });

  it('is dropped after two retries', async () => {
    const sendPush = vi.spyOn(server.pushSender, 'send').mockRejectedValue(new Error('Failure'));
    await notifyUsers([await createUser()]);
    await runAllRetries();
    expect(sendPush).toHaveBeenCalledTimes(3);
  });

  it('is not repeated when another of its batch fails', async () => {
    const users = [await createUser(), await createUser()];
    server.pushSender.remainingFailureCount = 1;
    await notifyUsers(users);
    await runAllRetries();
    expect(users.map(({ id }) => server.pushSender.listPushes(id).length)).toEqual([1, 1]);
  });

  it('is sent while an earlier one is still pending', async () => {
    const secondCall = createDeferred();
    const sendPush = vi
      .spyOn(server.pushSender, 'send')
      .mockReturnValueOnce(secondCall.promise)
      .mockImplementationOnce(() => Promise.resolve(secondCall.resolve()));
    await notifyUsers([await createUser(), await createUser()]);
    expect(sendPush).toHaveResolvedTimes(2);
  });

  it('is sent for each of 250 notifications, across batches', async () => {
    const user = await createUser();
    await notifyUsers(Array.from({ length: 250 }, () => user));
    expect(server.pushSender.listPushes(user.id)).toHaveLength(250);
  });
});
