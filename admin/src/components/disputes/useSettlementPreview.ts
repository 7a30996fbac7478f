import { useQuery } from '@tanstack/react-query';

import { previewSettlementOptions } from '@api/@tanstack/react-query.gen';
import type { PreviewSettlementData, SettlementPreview } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { formatCents } from '@/lib/format';

interface PreviewState {
  amounts: SettlementPreview | undefined;
  /** A message for each field whose amount the server refuses. */
  fieldErrors: Partial<Record<string, string>>;
  /** Any other failure. */
  requestError: Error | null;
  isError: boolean;
}

/** Asks the server what `terms` would pay. Pass `undefined` while the form is incomplete. */
export function useSettlementPreview(
  parcelId: string,
  terms: PreviewSettlementData['query'] | undefined,
): PreviewState {
  const { data, error, isError } = useQuery({
    ...previewSettlementOptions({ path: { parcelId }, query: terms ?? { outcome: 'pay' } }),
    enabled: terms !== undefined,
  });
  const fieldErrors = getErrorBody(error)?.fieldErrors ?? [];

  return {
    amounts: data,
    fieldErrors: Object.fromEntries(
      fieldErrors.map(({ field, limit }) => [
        field,
        limit === undefined ? 'Check this amount.' : `At most ${formatCents(limit)}.`,
      ]),
    ),
    requestError: fieldErrors.length === 0 ? error : null,
    isError,
  };
}
