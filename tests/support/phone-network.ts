import { waitFor } from '@testing-library/react-native';
import { AxiosError, type AxiosRequestConfig } from 'axios';
import { WebSocket } from 'ws';

import { client } from '@api/client.gen';

/** The connection of the app under test. Users made by the API factories are not affected by it. */
export const phoneNetwork = {
  isConnected: true,
  sockets: new Set<WebSocket>(),
  hasSocketAnswered: false,
  reachabilityListener: undefined as ((isReachable: boolean | null) => void) | undefined,
  /** Each request sent, as `POST /parcels`. */
  requests: [] as string[],
};

let droppedReplyPattern: RegExp | undefined;

/** The next request that matches, such as `/^POST .*cancel$/`, takes effect but gets no answer. */
export function dropNextReply(requestPattern: RegExp) {
  droppedReplyPattern = requestPattern;
}

export function waitForSocket() {
  return waitFor(() => expect(phoneNetwork.hasSocketAnswered).toBe(true));
}

function describeRequest({ method = '', url = '' }: AxiosRequestConfig) {
  return `${method.toUpperCase()} ${new URL(url).pathname}`;
}

class PhoneWebSocket extends WebSocket {
  constructor(url: string) {
    super(url);
    phoneNetwork.sockets.add(this);
    this.once('message', () => (phoneNetwork.hasSocketAnswered = true));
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
  phoneNetwork.requests.push(describeRequest(config));
  return config;
});

client.instance.interceptors.response.use((response) => {
  if (droppedReplyPattern?.test(describeRequest(response.config))) {
    droppedReplyPattern = undefined;
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, response.config);
  }
  if (!phoneNetwork.isConnected) {
    // A response that was already in flight makes the app consider itself online again.
    process.nextTick(() => phoneNetwork.reachabilityListener?.(false));
  }
  return response;
});

afterEach(() => {
  const unmatchedPattern = droppedReplyPattern;
  droppedReplyPattern = undefined;
  phoneNetwork.requests.length = 0;
  phoneNetwork.hasSocketAnswered = false;
  if (unmatchedPattern) {
    throw new Error(`No successful request matched dropNextReply(${unmatchedPattern}).`);
  }
});
