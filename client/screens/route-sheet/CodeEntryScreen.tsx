import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { getRouteSheetOptions } from '@api/@tanstack/react-query.gen';
import type { HandoverAction, RouteSheet } from '@api/types.gen';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { findHandoverEvent, isAcceptingCodes } from '@/domain/handover-progress';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useRemainingSeconds } from '@/hooks/useRemainingSeconds';
import { useTranslation } from '@/hooks/useTranslation';
import { CodeForm } from './code-entry/CodeForm';
import {
  AcceptedResult,
  BlockedResult,
  ClosedResult,
  LockedResult,
  QueuedResult,
} from './code-entry/EntryResults';
import { useParcelEntries } from './useParcelEntries';

/** With no answer from the server after this long, the entry is shown as queued. */
const CHECK_TIMEOUT_MS = 8000;

export function CodeEntryScreen({ route }: ScreenProps<'CodeEntry'>): ReactNode {
  const t = useTranslation();
  const { parcelId, action } = route.params;
  const query = useQuery(getRouteSheetOptions({ path: { parcelId } }));
  return (
    <Screen
      isForm
      offlineHint={t('handover.sheet.offlineHint')}
      header={<ScreenHeader isClosable title={t(`handover.${action}.title`)} />}
    >
      <QueryView query={query}>
        {(sheet) => <CodeEntry key={`${parcelId}/${action}`} sheet={sheet} action={action} />}
      </QueryView>
    </Screen>
  );
}

function CodeEntry({ sheet, action }: { sheet: RouteSheet; action: HandoverAction }): ReactNode {
  const isOnline = useIsOnline();
  const entry = useParcelEntries(sheet.id)[action];
  const [checkDeadline, setCheckDeadline] = useState<number>();
  const isAwaitingCheck = useRemainingSeconds(checkDeadline) > 0 && isOnline;
  const lockSeconds = useRemainingSeconds(sheet.codeLockedUntil);

  if (findHandoverEvent(sheet, action)) {
    return <AcceptedResult sheet={sheet} action={action} />;
  }
  if (entry && !entry.refusal && !isAwaitingCheck) {
    return <QueuedResult parcelId={sheet.id} action={action} />;
  }
  if (!isAcceptingCodes(sheet)) {
    return <ClosedResult sheet={sheet} entry={entry} />;
  }
  if (sheet.isCodeBlocked) {
    return <BlockedResult parcelId={sheet.id} />;
  }
  if (lockSeconds > 0) {
    return <LockedResult parcelId={sheet.id} remainingSeconds={lockSeconds} />;
  }
  return (
    <CodeForm
      sheet={sheet}
      action={action}
      entry={entry}
      onSubmit={() => setCheckDeadline(Date.now() + CHECK_TIMEOUT_MS)}
    />
  );
}
