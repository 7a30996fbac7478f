import type { ReadPosition } from '@api/types.gen';
import type { SessionSocket } from '@/api/socket';
import { deleteUserValues, listUserKeys, readUserValue, writeUserValue } from './user-storage';

const KEY_PREFIX = 'read-position/v1/';

/** Sends `position`, and stores it until its receipt arrives: the socket may be closed or dead. */
export function reportReadPosition(socket: SessionSocket, position: ReadPosition): Promise<void> {
  socket.sendFrame('message.read', position);
  return writeUserValue(KEY_PREFIX + position.conversationId, position);
}

export async function confirmReadPosition({
  conversationId,
  sequence,
}: ReadPosition): Promise<void> {
  const key = KEY_PREFIX + conversationId;
  const storedPosition = await readUserValue<ReadPosition>(key);
  if (storedPosition && storedPosition.sequence <= sequence) {
    await deleteUserValues([key]);
  }
}

/** Sends each unconfirmed position once more. One that was already stored gets no second receipt. */
export async function resendReadPositions(socket: SessionSocket): Promise<void> {
  for (const key of await listUserKeys(KEY_PREFIX)) {
    const position = await readUserValue<ReadPosition>(key);
    if (position && socket.sendFrame('message.read', position)) {
      await confirmReadPosition(position);
    }
  }
}
