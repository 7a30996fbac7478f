import type { ReactNode } from 'react';

import { ReportReasonSchema } from '@api/schemas.gen';
import { reportListing, reportUser } from '@api/sdk.gen';
import type { ReportForm } from '@api/types.gen';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useClientId } from '@/hooks/useClientId';
import { useTranslation } from '@/hooks/useTranslation';
import { ReasonSheet } from './ReasonSheet';

const USER_REASONS = ReportReasonSchema.enum.filter((reason) => reason !== 'prohibited_item');

interface ReportSheetProps {
  subject: { parcelId: string } | { userId: string };
  /** The chat from which the report is made. Agents can read it. */
  conversationId?: string;
  onClose: () => void;
}

export function ReportSheet({ subject, conversationId, onClose }: ReportSheetProps): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const isListing = 'parcelId' in subject;
  const { getClientId } = useClientId();
  const reportMutation = useApiMutation({
    changes: ['ticket'],
    mutationFn: (body: ReportForm) =>
      isListing ? reportListing({ path: subject, body }) : reportUser({ path: subject, body }),
    onSuccess: () => {
      showToast({
        tone: 'success',
        title: t('support.report.sentTitle'),
        message: t('support.report.sent'),
      });
      onClose();
    },
  });
  return (
    <ReasonSheet
      title={t(isListing ? 'support.report.listingTitle' : 'support.report.userTitle')}
      subtitle={t('support.report.subtitle')}
      reasons={isListing ? ReportReasonSchema.enum : USER_REASONS}
      submitLabel={t('support.report.send')}
      isBusy={reportMutation.isPending}
      onSubmit={(form) =>
        reportMutation.mutate({ ...form, conversationId, clientId: getClientId(form) })
      }
      onClose={onClose}
    />
  );
}
