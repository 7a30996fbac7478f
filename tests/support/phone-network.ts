import { AxiosError } from 'axios';
import { WebSocket } from 'ws';

import { client } from '@api/client.gen';

/** The connection of the app under test. Users made by the API factories are not affected by it. */
export const phoneNetwork = { isConnected: true, sockets: new Set<WebSocket>() };

class PhoneWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    phoneNetwork.sockets.add(this);
    this.once('close', () => phoneNetwork.sockets.delete(this));
    if (!phoneNetwork.isConnected) {
      queueMicrotask(() => this.terminate());
    }
  }
}

Object.assign(globalThis, { WebSocket: PhoneWebSocket });

client.instance.interceptors.request.use((config) => {
  if (!phoneNetwork.isConnected) {
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
  }
  return config;
});
