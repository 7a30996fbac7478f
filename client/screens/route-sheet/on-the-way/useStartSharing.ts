import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { getPositionSharingQueryKey } from '@api/@tanstack/react-query.gen';
import { startPositionSharing } from '@api/sdk.gen';
import type { SharingForm, StopName, Timestamp } from '@api/types.gen';
import { describeWriteError, getErrorBody } from '@/api/errors';
import { useSession } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useTranslation } from '@/hooks/useTranslation';
import { useDeviceServices } from '@/platform/device-services';
import type { LocationFailure } from '@/platform/location-service';

interface StartSharingControl {
  sharePosition: () => Promise<void>;
  shareTime: (arrivalAt: Timestamp) => void;
  isBusy: boolean;
  /** Why the position cannot be shared. */
  failure: LocationFailure | 'abroad' | undefined;
}

export function useStartSharing(
  parcelId: string,
  stopName: StopName,
  onStarted: () => void,
): StartSharingControl {
  const t = useTranslation();
  const showToast = useToast();
  const queryClient = useQueryClient();
  const { sharingStopQueue } = useSession();
  const { location } = useDeviceServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<StartSharingControl['failure']>();
  const isMounted = useRef(true);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  const startMutation = useApiMutation({
    changes: ['sharing', { resource: 'parcel', id: parcelId }],
    mutationFn: async (body: SharingForm) => {
      const { data: state } = await startPositionSharing({ path: { parcelId }, body });
      queryClient.setQueryData(getPositionSharingQueryKey(), state);
      // This start has ended the sharing that a queued stop was for.
      await Promise.all(
        sharingStopQueue.getItems().map(({ id }) => sharingStopQueue.removeItem(id)),
      );
    },
    onSuccess: onStarted,
    onError: (error, { position }) =>
      position && getErrorBody(error)?.code === 'validation_failed'
        ? setFailure('abroad')
        : showToast({ tone: 'error', title: describeWriteError(error, t) }),
  });

  async function sharePosition(): Promise<void> {
    setIsLocating(true);
    const result = await location.requestPosition();
    setIsLocating(false);
    setFailure(result.failure);
    // A driver who closed the sheet while waiting for a fix has withdrawn their choice.
    if (result.position && isMounted.current) {
      startMutation.mutate({ stopName, position: result.position });
    }
  }

  return {
    sharePosition,
    shareTime: (arrivalAt) => startMutation.mutate({ stopName, arrivalAt }),
    isBusy: isLocating || startMutation.isPending,
    failure,
  };
}
