import { useQuery } from '@tanstack/react-query';
import { clsx } from 'clsx';
import { ImageOff } from 'lucide-react';
import { type ComponentProps, type ReactNode, useEffect, useRef } from 'react';

import { getPhotoOptions } from '@api/@tanstack/react-query.gen';

interface PhotoProps {
  photoId: string;
  size?: 'thumbnail' | 'full';
  alt: string;
  className: string;
}

/** A photo needs the bearer header, which an `<img>` cannot send, so it is fetched as a blob. */
export function Photo({ photoId, size = 'thumbnail', alt, className }: PhotoProps): ReactNode {
  const { data: blob, isError } = useQuery({
    ...getPhotoOptions({ path: { photoId }, query: { size } }),
    staleTime: 'static',
    refetchInterval: false,
  });

  if (blob) {
    return <BlobImage blob={blob} alt={alt} className={clsx('shrink-0', className)} />;
  }
  return (
    <span
      aria-busy={!isError}
      className={clsx('grid shrink-0 place-items-center bg-subtle text-muted', className)}
    >
      {isError && <ImageOff size={20} role="img" aria-label="Photo unavailable" />}
    </span>
  );
}

function BlobImage({ blob, ...props }: ComponentProps<'img'> & { blob: Blob }): ReactNode {
  const imageRef = useRef<HTMLImageElement>(null);

  useEffect(() => {
    const objectUrl = URL.createObjectURL(blob);
    imageRef.current?.setAttribute('src', objectUrl);
    return () => URL.revokeObjectURL(objectUrl);
  }, [blob]);

  return <img ref={imageRef} {...props} />;
}
