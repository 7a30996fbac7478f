import type { ReactNode } from 'react';

import type { EvidenceKind, EvidencePhoto } from '@api/types.gen';
import { formatDateTime } from '@/lib/format';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Card } from '../ui/Card';

const KIND_LABELS: Record<EvidenceKind, string> = {
  listing: 'Listing',
  pickup: 'Pickup',
  delivery: 'Delivery',
  claim: 'Claim',
  sender_thread: 'Sender’s',
  driver_thread: 'Driver’s',
};

interface EvidenceCardProps {
  title: string;
  photos: EvidencePhoto[];
  /** Comes before the photos. */
  children?: ReactNode;
}

export function EvidenceCard({ title, photos, children }: EvidenceCardProps): ReactNode {
  return (
    <Card title={title}>
      {children}
      {photos.length === 0 ? (
        <p className="text-muted">This parcel has no photos.</p>
      ) : (
        <div className="grid grid-cols-2 gap-4 md:grid-cols-4">
          {photos.map(({ photoId, kind, uploadedAt }) => (
            <figure key={`${kind}-${photoId}`}>
              <PhotoViewer
                photoId={photoId}
                title={`${KIND_LABELS[kind]} photo`}
                uploadedAt={uploadedAt}
              />
              <figcaption className="mt-1.5 text-muted">
                <span className="font-semibold text-foreground">{KIND_LABELS[kind]}</span> ·{' '}
                {formatDateTime(uploadedAt)}
              </figcaption>
            </figure>
          ))}
        </div>
      )}
    </Card>
  );
}
