import type { ReactNode } from 'react';
import { Link } from 'react-router';

import type { UserReference } from '@api/types.gen';
import { formatUserName } from '@/lib/format';

interface UserLinkProps {
  user: UserReference | null;
  /** Shown when `user` is null. */
  fallback?: string;
}

export function UserLink({ user, fallback }: UserLinkProps): ReactNode {
  if (!user) {
    return fallback && <span className="whitespace-nowrap text-muted">{fallback}</span>;
  }
  return (
    <Link to={`/users/${user.id}`} className="text-link block w-fit max-w-44 truncate">
      {formatUserName(user)}
    </Link>
  );
}
