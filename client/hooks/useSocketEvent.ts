import { useEffect, useEffectEvent } from 'react';

import type { ServerEvents } from '@/api/socket-events';
import { useSession } from '@/contexts/SessionContext';

export function useSocketEvent<Event extends keyof ServerEvents>(
  event: Event,
  listener: (data: ServerEvents[Event]) => void,
): void {
  const { socket } = useSession();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => socket.addListener(event, (data) => handleEvent(data)), [event, socket]);
}
