import type { ReactNode } from 'react';
import { Link } from 'react-router';

export function ParcelTitleLink({ parcel }: { parcel: { id: string; title: string } }): ReactNode {
  return (
    <Link to={`/parcels/${parcel.id}`} className="text-link wrap-anywhere">
      {parcel.title}
    </Link>
  );
}
