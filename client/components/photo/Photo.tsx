import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';

import { resolveApiUrl } from '@/api/http';
import { useSession } from '@/contexts/SessionContext';

interface PhotoProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  photoId: string;
  size?: 'thumbnail' | 'full';
}

/** A photo from our server, which checks the session before it sends one. */
export function Photo({ photoId, size = 'thumbnail', ...imageProps }: PhotoProps): ReactNode {
  const { token } = useSession();
  const source = {
    uri: resolveApiUrl(`/photos/${photoId}?size=${size}`),
    headers: { Authorization: `Bearer ${token}` },
  };
  return <Image source={source} recyclingKey={photoId} cachePolicy="memory-disk" {...imageProps} />;
}
