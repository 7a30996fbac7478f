import type { ReactNode } from 'react';

import type { RouteSheet } from '@api/types.gen';
import { formatPhone } from '@shared/format-phone';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { UserSummary } from '@/components/user/UserSummary';
import { WrappingCell } from '@/components/WrappingCell';
import { useCallPhone } from '@/hooks/useCallPhone';
import { useOpenChat } from '@/hooks/useOpenChat';
import { useTranslation } from '@/hooks/useTranslation';

export function SenderCard({ sheet }: { sheet: RouteSheet }): ReactNode {
  const t = useTranslation();
  const openChat = useOpenChat();
  const callPhone = useCallPhone();
  const phone = sheet.access?.senderPhone ?? undefined;
  return (
    <Card padding="md">
      <Row wrap gap="sm">
        <WrappingCell minWidth={140}>
          <UserSummary user={sheet.sender} tone="sender" detail={phone && formatPhone(phone)} />
        </WrappingCell>
        {sheet.allowedActions.includes('message') && (
          <IconButton
            icon="message-circle"
            variant="tinted"
            label={t('common.message')}
            onPress={() => openChat({ parcelId: sheet.id })}
          />
        )}
        {phone ? (
          <IconButton
            icon="phone"
            variant="tinted"
            label={t('handover.sheet.callSender')}
            onPress={() => callPhone(phone)}
          />
        ) : null}
      </Row>
    </Card>
  );
}
