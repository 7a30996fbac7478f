import type { AxiosResponseHeaders } from 'axios';

import { describeError } from '@/api/errors';
import { useToast } from '@/contexts/ToastContext';
import { type SharedFile, useDeviceServices } from '@/platform/device-services';
import { type ApiMutation, useApiMutation } from './useApiMutation';
import { useTranslation } from './useTranslation';

const DOWNLOAD_OPTIONS = {
  responseType: 'arraybuffer',
  timeout: 120_000,
  transformResponse: parseErrorBody,
} as const;

interface FileDownload extends Omit<SharedFile, 'bytes'> {
  /** Calls an operation of the generated client with `options`. */
  sendRequest: (options: typeof DOWNLOAD_OPTIONS) => Promise<{ data: unknown }>;
}

/** Downloads a file and opens the share sheet. A link would not do: a browser has no session. */
export function useFileDownload(): ApiMutation<void, FileDownload> {
  const t = useTranslation();
  const showToast = useToast();
  const { shareFile } = useDeviceServices();
  return useApiMutation({
    changes: [],
    retry: false,
    mutationFn: async ({ sendRequest, ...file }: FileDownload) => {
      const { data } = await sendRequest(DOWNLOAD_OPTIONS);
      await shareFile({ ...file, bytes: new Uint8Array(data as ArrayBuffer) });
    },
    onError: (error) => showToast({ tone: 'error', title: describeError(error, t) }),
  });
}

/** `responseType` applies to a refusal too, whose JSON would otherwise stay bytes. */
function parseErrorBody(bytes: ArrayBuffer, headers: AxiosResponseHeaders): unknown {
  return headers.hasContentType('application/json')
    ? JSON.parse(new TextDecoder().decode(bytes))
    : bytes;
}
