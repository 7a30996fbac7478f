import { expect } from '@playwright/test';

import * as api from '@api/sdk.gen';
import type { ItemPreset } from '@api/types.gen';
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
import { captureWithText, openAccountTab, pressRow } from '../support/account';
import { type Preview, test } from '../support/preview';

async function createBookedConversation() {
  const { sender, driver, parcelId } = await createBookedParcel();
  const conversationId = await openConversation({ driver, parcelId });
  const question = await sendMessage(
    driver,
    conversationId,
    'Hello! I will bring blankets and straps. Do the legs come off?',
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

function buildPresetForm(title: string, preset: ItemPreset) {
  const item = { name: title, preset, lengthCm: 120, widthCm: 60, heightCm: 90, weightKg: 12 };
  return { title, items: [item], photoIds: [], suggestedPriceCents: 4500 };
}

const SOFA_FORM = buildPresetForm('Two-seat sofa', 'sofa');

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
    form: buildPresetForm('Road bike', 'bike'),
  });
  const { parcelId } = await createPublishedParcel({
    sender: driver,
    form: buildPresetForm('Velvet armchair', 'armchair'),
  });
  const otherDriver = await createUser({ displayName: 'Nadia K.' });
  await sendMessage(
    otherDriver,
    await openConversation({ driver: otherDriver, parcelId }),
    'Are the dates flexible?',
  );

  await app.openApp(driver);
  await app.pressControl('common.tabs.Messages');
  await expect(app.getText('Nadia K.')).toBeVisible();
  await app.captureScreen('messages');

  await app.getText('Camille R.').click();
  await expect(app.getText('They do, four screws.')).toBeVisible();
  await app.captureScreen('chat');

  await context.setOffline(true);
  await submitMessage(app, 'Perfect, see you at 10:00.');
  await captureWithText(app, 'chat.statuses.pending', 'chat-offline');

  await app.pressControl('common.back');
  await captureWithText(app, 'common.offline.cached', 'messages-offline');

  await app.pressControl('common.tabs.Account');
  await app.pressControl('account.signOut.action');
  await captureWithText(app, 'account.signOut.title', 'account-sign-out-unsent');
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
  const { sender, driver, conversationId } = await createConversation(SOFA_FORM);
  await app.openApp(driver, `conversations/${conversationId}`);
  await app.captureScreen('chat-empty');

  await context.setOffline(true);
  await submitMessage(app, 'Could I collect it on Sunday?');
  await api.blockUser({ client: sender.client, path: { userId: driver.id } });
  await context.setOffline(false);
  await captureWithText(app, 'chat.statuses.failed', 'chat-failed');

  await app.pressControl('common.moreActions');
  await app.captureScreen('chat-menu');
  await app.pressControl('account.blocks.block');
  await app.captureScreen('chat-block');
  await app.pressControl('account.blocks.block');
  await captureWithText(app, 'chat.blocked', 'chat-blocked');
});

test('chat with a deleted user', async ({ app }) => {
  const { sender, driver, conversationId } = await createConversation(SOFA_FORM);
  await sendMessage(driver, conversationId, 'Is it still available?');
  await sendMessage(sender, conversationId, 'Yes, until Monday.');
  await api.deleteAccount({ client: driver.client });
  await app.openApp(sender, `conversations/${conversationId}`);
  await captureWithText(app, 'errors.user_deleted', 'chat-deleted-user');
});

test('a chat that loads, then fails', async ({ app, page }) => {
  const { driver, conversationId } = await createBookedConversation();
  const messagesUrl = new RegExp(`${conversationId}/messages`);
  await page.route(messagesUrl, () => undefined);
  await app.openApp(driver, `conversations/${conversationId}`);
  await expect(app.getText(app.t('chat.quickReplies.onMyWay'))).toBeVisible();
  await app.captureScreen('chat-loading', { isLoading: true });

  await page.route(messagesUrl, (route) =>
    route.fulfill({ status: 503, json: { code: 'service_unavailable' } }),
  );
  await app.openApp(driver, `conversations/${conversationId}`);
  await captureWithText(app, 'common.loadFailed', 'chat-load-failed');
});

test('older messages', async ({ app }) => {
  const { sender, driver, conversationId } = await createConversation(SOFA_FORM);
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
  const { sender, driver, conversationId } = await createConversation(SOFA_FORM);
  await app.openApp(sender);
  await app.pressControl('common.tabs.Messages');
  await app.captureScreen('messages-empty');

  await app.pressControl('common.tabs.Account');
  await sendMessage(driver, conversationId, 'Hello! Do the legs come off?');
  await expect(app.page.getByRole('alert')).toBeVisible();
  await app.captureScreen('notification-banner');
});

test('notification settings @main', async ({ app }) => {
  const user = await createUser();
  await api.updateNotificationSettings({ client: user.client, body: { mutedGroups: ['payouts'] } });
  await app.page.addInitScript(() => localStorage.setItem('push-permission', 'denied'));
  await openAccountTab(app, user);
  await pressRow(app, 'account.menu.notifications');
  await captureWithText(app, 'notifications.permission.denied', 'notification-settings');
});
