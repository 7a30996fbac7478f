import { Star } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import type { Account, ViewerRole } from '@api/types.gen';
import { formatCount, formatUserName } from '@/lib/format';
import { Badge } from '../ui/Badge';
import { Avatar } from './Avatar';

interface UserSummaryProps {
  user: Account;
  parcelRole?: ViewerRole | null;
  /** Follows the rating and the activity. */
  note?: string | null;
}

export function UserSummary({ user, parcelRole, note }: UserSummaryProps): ReactNode {
  const facts = [
    user.ratingAvg?.toFixed(1),
    parcelRole !== 'driver' && formatCount(user.shipmentCount, 'shipment'),
    parcelRole !== 'sender' && formatCount(user.deliveryCount, 'delivery', 'deliveries'),
    note,
  ];
  return (
    <div className="flex items-center gap-3">
      <Avatar user={user} tone={parcelRole === 'sender' ? 'success' : 'primary'} />
      <div className="min-w-0">
        <div className="flex flex-wrap items-center gap-x-2">
          <Link
            to={`/users/${user.id}`}
            className="truncate rounded-sm text-base font-semibold hover:underline"
          >
            {formatUserName(user)}
          </Link>
          {parcelRole === 'sender' && <Badge tone="success">Sender</Badge>}
          {parcelRole === 'driver' && <Badge tone="primary">Driver</Badge>}
          {user.isSuspended && <Badge tone="danger">Suspended</Badge>}
        </div>
        <p className="text-muted">
          {user.ratingAvg !== null && (
            <Star
              size={14}
              role="img"
              aria-label="Rating"
              className="mr-1 mb-0.5 inline fill-star text-star"
            />
          )}
          {facts.filter(Boolean).join(' · ')}
        </p>
      </div>
    </div>
  );
}
