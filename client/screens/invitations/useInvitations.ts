import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listInvitationsOptions } from '@api/@tanstack/react-query.gen';
import type { InvitationPage } from '@api/types.gen';

/** The API's largest page. Older invitations appear as these are answered. */
const PAGE_SIZE = 100;

/** The invitations that the user has neither answered nor dismissed, newest first. */
export function useInvitations(): UseQueryResult<InvitationPage> {
  return useQuery(listInvitationsOptions({ query: { limit: PAGE_SIZE } }));
}
