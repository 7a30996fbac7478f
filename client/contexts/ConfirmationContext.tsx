import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import type { Role } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { createRequiredContext } from './create-required-context';

interface Confirmation {
  title: string;
  /** States the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface OpenConfirmation extends Confirmation {
  role: Role;
  resolve: (isConfirmed: boolean) => void;
}

type ConfirmationState = [OpenConfirmation | undefined, (confirmation?: OpenConfirmation) => void];

const [ConfirmationContext, useConfirmationState] =
  createRequiredContext<ConfirmationState>('Confirmation');

/** Returns a function that asks the user and resolves with their answer. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const [, openConfirmation] = useConfirmationState();
  const { role } = useTheme();
  return (confirmation) =>
    new Promise((resolve) => openConfirmation({ ...confirmation, role, resolve }));
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const state = useState<OpenConfirmation>();
  return <ConfirmationContext value={state}>{children}</ConfirmationContext>;
}

/** Separate from its provider, which must enclose `OverlayHost` so that a sheet can ask too. */
export function ConfirmationSheet(): ReactNode {
  const t = useTranslation();
  const [confirmation, setConfirmation] = useConfirmationState();
  if (!confirmation) {
    return null;
  }

  const giveAnswer = (isConfirmed: boolean): void => {
    setConfirmation(undefined);
    confirmation.resolve(isConfirmed);
  };
  return (
    <Sheet
      title={confirmation.title}
      onClose={() => giveAnswer(false)}
      footer={
        <>
          <Button
            label={confirmation.confirmLabel}
            tone={confirmation.isDestructive ? 'error' : confirmation.role}
            onPress={() => giveAnswer(true)}
          />
          <Button
            label={confirmation.cancelLabel ?? t('common.cancel')}
            variant="subtle"
            onPress={() => giveAnswer(false)}
          />
        </>
      }
    >
      <AppText color="muted">{confirmation.message}</AppText>
    </Sheet>
  );
}
