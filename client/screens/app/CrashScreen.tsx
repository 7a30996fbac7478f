import type { ReactNode } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { useTranslation } from '@/hooks/useTranslation';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactNode {
  const t = useTranslation();
  return (
    <Screen>
      <ScreenBody>
        <EmptyState
          illustration="error"
          title={t('common.crash.title')}
          message={t('common.crash.message')}
        >
          <Button
            icon="refresh-cw"
            label={t('common.crash.restart')}
            onPress={resetErrorBoundary}
          />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
