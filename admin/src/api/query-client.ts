import { MutationCache, QueryClient } from '@tanstack/react-query';

/** The back office has no socket, so an open page polls for the work of users and other agents. */
const POLL_INTERVAL_MS = 15_000;

export const queryClient: QueryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchInterval: POLL_INTERVAL_MS },
    // Offline, a decision fails at once instead of running when the agent has moved on.
    mutations: { networkMode: 'always' },
  },
  mutationCache: new MutationCache({ onSettled: () => queryClient.invalidateQueries() }),
});
