import { Package } from 'lucide-react';
import type { ReactNode } from 'react';

import type { ParcelSummary } from '@api/types.gen';
import { formatRoute } from '@/lib/format';
import { Photo } from '../photos/Photo';
import { RowLink } from '../table/DataTable';

interface ParcelLinkProps {
  parcel: ParcelSummary;
  to?: string;
  subtitle?: string;
}

export function ParcelLink({
  parcel,
  to = `/parcels/${parcel.id}`,
  subtitle = `${parcel.reference} · ${formatRoute(parcel)}`,
}: ParcelLinkProps): ReactNode {
  const image = parcel.photoId ? (
    <Photo photoId={parcel.photoId} alt="" className="size-11 rounded-lg object-cover" />
  ) : (
    <span className="grid size-11 shrink-0 place-items-center rounded-lg bg-primary-tint text-primary">
      <Package size={20} />
    </span>
  );
  return <RowLink to={to} title={parcel.title} subtitle={subtitle} image={image} />;
}
