import { once } from 'node:events';

import { expect, onTestFinished, vi } from 'vitest';
import { WebSocket } from 'ws';

import { server } from './test-server.js';

/** Opens a socket that has not authenticated. It closes when the test ends. */
export async function openSocket(serverUrl = server.url) {
  const socket = new WebSocket(`${serverUrl}/socket`);
  const frames: ReturnType<typeof JSON.parse>[] = [];
  socket.on('message', (frame: Buffer) => frames.push(JSON.parse(frame.toString())));
  const closeCode = new Promise<number>((resolve) => socket.once('close', resolve));
  await once(socket, 'open');
  onTestFinished(() => socket.terminate());

  const listPayloads = (event: string) =>
    frames.filter((frame) => frame.event === event).map((frame) => frame.data);
  return {
    socket,
    closeCode,
    listPayloads,
    sendFrame: (event: string, data: unknown) => socket.send(JSON.stringify({ event, data })),
    /** Waits for the frame of type `event` at `index`, counted from the socket's opening. */
    waitForPayload: (event: string, index = 0) =>
      vi.waitUntil(() => listPayloads(event)[index], { timeout: 20_000, interval: 5 }),
  };
}

export async function connectUser(user: { token: string }, serverUrl = server.url) {
  const connection = await openSocket(serverUrl);
  connection.sendFrame('session.start', { token: user.token });
  await connection.waitForPayload('session.ready');
  return connection;
}

/** Starts an assertion on the `resource.changed` payloads, which is retried until it holds. */
export function pollChanges({ listPayloads }: Awaited<ReturnType<typeof openSocket>>) {
  return expect.poll(() => listPayloads('resource.changed'), { timeout: 20_000, interval: 5 });
}
