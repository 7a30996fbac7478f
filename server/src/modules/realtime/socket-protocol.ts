import type { WebSocket } from 'ws';

export const SOCKET_OPTIONS = {
  path: '/socket',
  maxPayload: 16_000,
  // Yields to the event loop after each frame, so that a burst of frames delays no request.
  allowSynchronousEvents: false,
};

export const CLOSE_CODES = {
  /** Events may have been missed: reconnect and fetch again. */
  resynchronize: 4000,
  /** The token is missing, unknown or signed out. */
  unauthenticated: 4401,
  /** The session has opened a newer socket. */
  replaced: 4409,
};

export function sendFrame(socket: WebSocket, event: string, data: unknown): void {
  socket.send(JSON.stringify({ event, data }));
}
