import { expect } from '@playwright/test';

import * as api from '@api/sdk.gen';
import {
  createBookedParcel,
  createOfferedParcel,
  createPublishedParcel,
  createUser,
  uploadPhoto,
} from '../../support/api';
import {
  createConversation,
  markMessageRead,
  openConversation,
  sendMessage,
} from '../../support/chat';
import { answerTicket, createAgent, createTicket } from '../../support/support-api';
import { type Preview, test } from '../support/preview';

async function createBookedConversation() {
  const { sender, driver, parcelId } = await createBookedParcel();
  const conversationId = await openConversation({ driver, parcelId });
  const question = await sendMessage(
    driver,
    conversationId,
    'Hello! I drive through Mâcon on Friday morning. Do the legs come off?',
  );
  await markMessageRead(sender, question);
  await sendMessage(
    sender,
    conversationId,
    'They do, four screws.',
    await uploadPhoto(sender, 'chat'),
  );
  await sendMessage(sender, conversationId, 'Would 10:00 work for you?');
  return { sender, driver, conversationId };
}

function openTab(app: Preview, name: 'Messages' | 'Account') {
  return app.page.getByRole('tab', { name: app.t(`common.tabs.${name}`) }).click();
}

async function submitMessage(app: Preview, text: string) {
  await app.typeText('chat.composer.label', text);
  await app.pressControl('chat.composer.send');
}

test('messages and chat @main', async ({ app, context }) => {
  const { driver } = await createBookedConversation();
  const ticket = await createTicket(driver, { body: 'When do I get paid?' });
  await answerTicket(await createAgent(), ticket.id, 'Your transfer left this morning.');
  const otherSender = await createUser({ displayName: 'Marie-Charlotte de Villeneuve' });
  await createOfferedParcel({
    driver,
    sender: otherSender,
    form: { title: 'Road bike', photoIds: [], suggestedPriceCents: 4500 },
  });
  const { parcelId } = await createPublishedParcel({
    sender: driver,
    form: { title: 'Velvet armchair', photoIds: [] },
  });
  const otherDriver = await createUser({ displayName: 'Nadia K.' });
  await sendMessage(
    otherDriver,
    await openConversation({ driver: otherDriver, parcelId }),
    'Are the dates flexible?',
  );

  await app.openApp(driver);
  await openTab(app, 'Messages');
  await expect(app.getText('Nadia K.')).toBeVisible();
  await app.captureScreen('messages');

  await app.getText('Camille R.').click();
  await expect(app.getText('They do, four screws.')).toBeVisible();
  await app.captureScreen('chat');

  await context.setOffline(true);
  await submitMessage(app, 'Perfect, see you at 10:00.');
  await expect(app.getText(app.t('chat.statuses.pending'))).toBeVisible();
  await app.captureScreen('chat-offline');
});

test('chat as the sender', async ({ app }) => {
  const { sender, conversationId } = await createBookedConversation();
  await app.openApp(sender, `conversations/${conversationId}`);
  await app.captureScreen('chat-sender');

  await app.pressControl('common.photos.add');
  await app.chooseGalleryPhoto();
  await expect(app.page.getByLabel(app.t('common.photos.remove'))).toBeVisible();
  await app.typeText('chat.composer.label', 'It is by the door. '.repeat(110));
  await app.captureScreen('chat-too-long');
});

test('a new chat, a refused message and a block', async ({ app, context }) => {
  const { sender, driver, conversationId } = await createConversation();
  await app.openApp(driver, `conversations/${conversationId}`);
  await app.captureScreen('chat-empty');

  await context.setOffline(true);
  await submitMessage(app, 'Could I collect it on Sunday?');
  await api.blockUser({ client: sender.client, path: { userId: driver.id } });
  await context.setOffline(false);
  await expect(app.getText(app.t('chat.statuses.failed'))).toBeVisible();
  await app.captureScreen('chat-failed');

  await app.pressControl('common.moreActions');
  await app.captureScreen('chat-menu');
  await app.pressControl('account.blocks.block');
  await app.captureScreen('chat-block');
  await app.pressControl('account.blocks.block');
  await expect(app.getText(app.t('chat.blocked'))).toBeVisible();
  await app.captureScreen('chat-blocked');
});

test('chat with a deleted user', async ({ app }) => {
  const { sender, driver, conversationId } = await createConversation();
  await sendMessage(driver, conversationId, 'Is it still available?');
  await sendMessage(sender, conversationId, 'Yes, until Monday.');
  await api.deleteAccount({ client: driver.client });
  await app.openApp(sender, `conversations/${conversationId}`);
  await expect(app.getText(app.t('errors.user_deleted'))).toBeVisible();
  await app.captureScreen('chat-deleted-user');
});

test('older messages', async ({ app }) => {
  const { sender, driver, conversationId } = await createConversation();
  for (let number = 1; number <= 40; number += 1) {
    await sendMessage(number % 2 ? driver : sender, conversationId, `Message ${number}.`);
  }
  await app.openApp(driver, `conversations/${conversationId}`);
  await app.getText('Message 39.').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, -1000);
    await expect(app.getText('Message 1.')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await app.captureScreen('chat-history');
});

test('no messages, then a banner', async ({ app }) => {
  const { sender, driver, conversationId } = await createConversation();
  await app.openApp(sender);
  await openTab(app, 'Messages');
  await app.captureScreen('messages-empty');

  await openTab(app, 'Account');
  await sendMessage(driver, conversationId, 'Hello! Do the legs come off?');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await app.captureScreen('notification-banner');
});

test('notification settings @main', async ({ app }) => {
  const user = await createUser();
  await api.updateNotificationSettings({ client: user.client, body: { mutedGroups: ['payouts'] } });
  await app.page.addInitScript(() => localStorage.setItem('push-permission', 'denied'));
  await app.openApp(user);
  await openTab(app, 'Account');
  await app.getText(/^Notification/).click();
  await expect(app.getText(app.t('notifications.permission.denied'))).toBeVisible();
  await app.captureScreen('notification-settings');
});
