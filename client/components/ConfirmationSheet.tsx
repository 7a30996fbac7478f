import type { ReactNode } from 'react';

import { useConfirmationState } from '@/contexts/ConfirmationContext';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Separate from its provider, which must enclose `OverlayHost` so that a sheet can ask too. */
export function ConfirmationSheet(): ReactNode {
  const t = useTranslation();
  const [confirmation, setConfirmation] = useConfirmationState();
  if (!confirmation) {
    return null;
  }

  const resolveConfirmation = (isConfirmed: boolean): void => {
    setConfirmation(undefined);
    confirmation.resolve(isConfirmed);
  };
  return (
    <Sheet
      title={confirmation.title}
      onClose={() => resolveConfirmation(false)}
      footer={
        <>
          <Button
            label={confirmation.confirmLabel}
            tone={confirmation.isDestructive ? 'error' : confirmation.role}
            onPress={() => resolveConfirmation(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? t('common.cancel')}
            variant="subtle"
            onPress={() => resolveConfirmation(false)}
          />
        </>
      }
    >
      <AppText color="muted">{confirmation.message}</AppText>
    </Sheet>
  );
}
