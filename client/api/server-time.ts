import { client } from '@api/client.gen';

let offsetMs = 0;

/** As `Date.now()`, on the server's clock. It is the phone's until the server has answered once. */
export function getServerTime(): number {
  return Date.now() + offsetMs;
}

/** Reads the time that each response carries. Returns a function that stops. */
export function watchServerTime(): () => void {
  const { response: interceptors } = client.instance.interceptors;
  const interceptorId = interceptors.use((response) => {
    const serverTime = response.headers['x-server-time'];
    if (serverTime) {
      offsetMs = Date.parse(serverTime) - Date.now();
    }
    return response;
  });
  return () => interceptors.eject(interceptorId);
}
