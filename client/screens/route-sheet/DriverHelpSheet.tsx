import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { HelpReasonSchema } from '@api/schemas.gen';
import { requestDriverHelp } from '@api/sdk.gen';
import type { HelpRequestForm } from '@api/types.gen';
import { ReasonSheet } from '@/components/support/ReasonSheet';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useClientId } from '@/hooks/useClientId';
import { useTranslation } from '@/hooks/useTranslation';

interface DriverHelpSheetProps {
  parcelId: string;
  onClose: () => void;
}

export function DriverHelpSheet({ parcelId, onClose }: DriverHelpSheetProps): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { getClientId } = useClientId();
  const requestHelpMutation = useApiMutation({
    changes: ['ticket'],
    mutationFn: (body: HelpRequestForm) => requestDriverHelp({ path: { parcelId }, body }),
    onSuccess: onClose,
    navigateOnSuccess: ({ data: ticket }) => navigation.navigate('Ticket', { ticketId: ticket.id }),
  });
  return (
    <ReasonSheet
      title={t('support.driverHelp.title')}
      subtitle={t('support.driverHelp.subtitle')}
      reasons={HelpReasonSchema.enum}
      getAdvice={(reason) => t(`support.driverHelp.advice.${reason}`)}
      submitLabel={t('support.driverHelp.send')}
      isBusy={requestHelpMutation.isPending}
      onSubmit={(form) => requestHelpMutation.mutate({ ...form, clientId: getClientId(form) })}
      onClose={onClose}
    />
  );
}
