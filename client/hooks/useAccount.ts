import { useQuery } from '@tanstack/react-query';

import { getAccountOptions } from '@api/@tanstack/react-query.gen';
import type { Account } from '@api/types.gen';

/** The signed-in user. The navigator shows no screen of a session before it has loaded. */
export function useAccount(): Account {
  const { data } = useQuery({ ...getAccountOptions(), refetchOnMount: false });
  if (!data) {
    throw new Error('useAccount was called before the account query had data.');
  }
  return data;
}
