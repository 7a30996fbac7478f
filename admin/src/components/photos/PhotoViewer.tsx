import type { ReactNode } from 'react';

import type { Timestamp } from '@api/types.gen';
import { formatDateTime } from '@/lib/format';
import { Dialog } from '../ui/Dialog';
import { Photo } from './Photo';

interface PhotoViewerProps {
  photoId: string;
  title: string;
  uploadedAt: Timestamp;
}

/** A thumbnail that opens at full size. */
export function PhotoViewer({ photoId, title, uploadedAt }: PhotoViewerProps): ReactNode {
  return (
    <Dialog
      isWide
      title={title}
      description={`Received on ${formatDateTime(uploadedAt)}`}
      trigger={
        <button
          type="button"
          aria-label={`Enlarge: ${title}`}
          className="block w-full cursor-zoom-in rounded-xl hover:brightness-95"
        >
          <Photo photoId={photoId} alt="" className="aspect-4/3 w-full rounded-xl object-cover" />
        </button>
      }
    >
      <Photo
        photoId={photoId}
        size="full"
        alt={title}
        className="h-[70dvh] w-full rounded-xl bg-subtle object-contain"
      />
    </Dialog>
  );
}
