import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import type { PhotoPurpose } from '@api/types.gen';
import { describeError } from '@/api/errors';
import { uploadPhotoFile } from '@/api/photo-upload';
import { useToast } from '@/contexts/ToastContext';
import { useTranslation } from '@/hooks/useTranslation';

export type PhotoUpload =
  | { key: string; status: 'uploading' | 'failed'; localUri: string }
  | { key: string; status: 'uploaded'; localUri?: string; photoId: string };

export interface PhotoUploads {
  purpose: PhotoPurpose;
  uploads: PhotoUpload[];
  /** The photos that have reached the server, in order. */
  photoIds: string[];
  /** A photo is still uploading or has failed, so submitting now would lose it. */
  isIncomplete: boolean;
  addPhoto: (localUri: string) => void;
  retryUpload: (key: string, localUri: string) => void;
  removePhoto: (key: string) => void;
}

/** The photos of a form. Each uploads as soon as it is picked. */
export function usePhotoUploads(
  purpose: PhotoPurpose,
  initialPhotoIds: string[] = [],
): PhotoUploads {
  const t = useTranslation();
  const showToast = useToast();
  const [uploads, setUploads] = useState(() =>
    initialPhotoIds.map((photoId): PhotoUpload => ({ key: photoId, status: 'uploaded', photoId })),
  );

  function replaceUpload(nextUpload: PhotoUpload): void {
    setUploads((current) =>
      current.map((upload) => (upload.key === nextUpload.key ? nextUpload : upload)),
    );
  }

  function startUpload(key: string, localUri: string): void {
    uploadPhotoFile(localUri, purpose).then(
      (photoId) => replaceUpload({ key, localUri, photoId, status: 'uploaded' }),
      (error) => {
        replaceUpload({ key, localUri, status: 'failed' });
        showToast({ tone: 'error', title: describeError(error, t) });
      },
    );
  }

  const photoIds = uploads.flatMap((upload) =>
    upload.status === 'uploaded' ? upload.photoId : [],
  );
  return {
    purpose,
    uploads,
    photoIds,
    isIncomplete: photoIds.length < uploads.length,
    addPhoto: (localUri) => {
      const key = randomUUID();
      setUploads((current) => [...current, { key, localUri, status: 'uploading' }]);
      startUpload(key, localUri);
    },
    retryUpload: (key, localUri) => {
      replaceUpload({ key, localUri, status: 'uploading' });
      startUpload(key, localUri);
    },
    removePhoto: (key) => setUploads((current) => current.filter((upload) => upload.key !== key)),
  };
}
