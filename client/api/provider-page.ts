import { openAuthSessionAsync } from 'expo-web-browser';

import { URL_PREFIX } from '@/constants/linking';
import { resolveApiUrl } from './http';

/** Matches no screen: the redirect only closes the page. */
export const PROVIDER_RETURN_URL = `${URL_PREFIX}payment-return`;

/**
 * Opens a bank's or the payment provider's page. On Android it resolves at any return to the app,
 * so it says nothing about the outcome.
 */
export async function openProviderPage(url: string): Promise<void> {
  // An ephemeral session avoids the iOS prompt about "signing in" to the page's domain.
  await openAuthSessionAsync(resolveApiUrl(url), PROVIDER_RETURN_URL, {
    preferEphemeralSession: true,
  });
}
