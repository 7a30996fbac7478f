import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ResultView } from '@/components/ResultView';
import { ScreenBody } from '@/components/ScreenBody';
import type { IconName } from '@/constants/icons';
import { useTranslation } from '@/hooks/useTranslation';

/** Says in `message` why the account cannot be deleted yet. */
export function DeletionRefusal(
  resultProps: PropsWithChildren<{ icon: IconName; message: string }>,
): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenBody
      footer={
        <Button
          variant="outline"
          label={t('common.contactSupport')}
          onPress={() => navigation.navigate('NewTicket')}
        />
      }
    >
      <ResultView tone="warning" title={t('account.deletion.blocked')} {...resultProps} />
    </ScreenBody>
  );
}
