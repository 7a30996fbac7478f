import { client } from '@api/client.gen';
import type { ErrorBody } from '@api/types.gen';
import { getErrorBody, RefusalError } from './errors';

const REQUEST_TIMEOUT_MS = 20_000;

export function configureApi(apiUrl: string, appVersion: string): void {
  client.setConfig({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { 'X-App-Version': appVersion },
  });
}

export function setSessionToken(token: string | undefined): void {
  client.setConfig({ auth: token });
}

export function getSessionToken(): string | undefined {
  return client.getConfig().auth as string | undefined;
}

export function assertSessionToken(expectedToken: string | undefined): void {
  if (getSessionToken() !== expectedToken) {
    throw new RefusalError({ code: 'unauthenticated', message: 'The session has changed.' });
  }
}

/** Resolves a path against the API's URL. An absolute URL is returned unchanged. */
export function resolveApiUrl(pathOrUrl: string): string {
  return pathOrUrl.startsWith('/') ? `${client.getConfig().baseURL}${pathOrUrl}` : pathOrUrl;
}

/** Calls `listener` when the API rejects `token`. Returns a function that stops listening. */
export function addTokenRejectionListener(
  token: string,
  listener: (body: ErrorBody) => void,
): () => void {
  const { response } = client.instance.interceptors;
  const interceptorId = response.use(undefined, (error) => {
    const isCurrentToken = error.config?.headers.Authorization === `Bearer ${token}`;
    const body = getErrorBody(error);
    if (isCurrentToken && body?.code === 'unauthenticated') {
      listener(body);
    }
    throw error;
  });
  return () => response.eject(interceptorId);
}

/** Calls `listener` when the API refuses this version of the app. Returns a function that stops listening. */
export function addVersionRejectionListener(listener: () => void): () => void {
  const { response } = client.instance.interceptors;
  const interceptorId = response.use(undefined, (error) => {
    if (getErrorBody(error)?.code === 'update_required') {
      listener();
    }
    throw error;
  });
  return () => response.eject(interceptorId);
}
