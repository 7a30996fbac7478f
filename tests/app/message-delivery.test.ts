import { randomUUID } from 'node:crypto';

import { onlineManager } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import fc from 'fast-check';

import { configureApi } from '@/api/http';
import { openSession } from '@/session/open-session';
import { API_URL } from '../support/api';
import { createConversation, listStoredMessages } from '../support/chat';
import { dropIncomingFrames } from '../support/chat-interactions';
import { phoneNetwork } from '../support/phone-network';

const STEPS = [
  'send',
  'awaitRoundTrip',
  'loseAcknowledgement',
  'dropConnection',
  'reconnect',
  'restart',
] as const;
type Step = (typeof STEPS)[number];

const UNUSED_FILE_STORAGE = {
  saveFile: jest.fn(),
  getFileUri: jest.fn(),
  deleteFile: jest.fn(),
  deleteAllFiles: jest.fn(),
};

function dropConnection() {
  phoneNetwork.sockets.forEach((socket) => socket.terminate());
  onlineManager.setOnline(false);
}

/** Runs `steps` on the app's own session, then lets it send what is left. */
async function runSteps(steps: Step[]) {
  const { driver, sender, conversationId } = await createConversation();
  const sentBodies: string[] = [];
  let session = await openSession(driver.token, UNUSED_FILE_STORAGE);

  async function listStoredBodies() {
    return (await listStoredMessages(sender, conversationId)).map(({ body }) => body);
  }

  async function enqueueMessage() {
    const form = { clientId: randomUUID(), conversationId, body: `Message ${sentBodies.length}` };
    sentBodies.push(form.body);
    await session.messageQueue.addItem(form.clientId, { form, queuedAt: new Date().toISOString() });
  }

  async function drainQueue() {
    onlineManager.setOnline(true);
    await waitFor(() => expect(session.messageQueue.getItems()).toEqual([]), { interval: 5 });
  }

  const actions: Record<Step, () => unknown> = {
    send: enqueueMessage,
    awaitRoundTrip: listStoredBodies,
    loseAcknowledgement: async () => {
      // An acknowledged message shows that the socket is ready, so the next one reaches the server.
      await enqueueMessage();
      await drainQueue();
      dropIncomingFrames();
      await enqueueMessage();
      await waitFor(async () => expect(await listStoredBodies()).toContain(sentBodies.at(-1)));
      dropConnection();
    },
    dropConnection,
    reconnect: () => onlineManager.setOnline(true),
    restart: async () => {
      session.close();
      session = await openSession(driver.token, UNUSED_FILE_STORAGE);
    },
  };

  try {
    for (const step of steps) {
      await actions[step]();
    }
    await drainQueue();
    return { sentBodies, storedBodies: await listStoredBodies() };
  } finally {
    session.close();
  }
}

it('stores each message exactly once and in order, whatever the faults', async () => {
  configureApi(API_URL, '2.0.0');
  const stepLists = fc.array(fc.constantFrom('send', ...STEPS), { minLength: 10, maxLength: 20 });
  await fc.assert(
    fc.asyncProperty(stepLists, async (steps) => {
      const { sentBodies, storedBodies } = await runSteps(steps);
      expect(storedBodies).toEqual(sentBodies);
    }),
    { seed: 4, numRuns: 15, endOnFailure: true },
  );
});
