import { type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';

import type { Role } from '@/constants/colors';
import { useTheme } from '@/hooks/useTheme';
import { createRequiredContext } from '@/lib/create-required-context';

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
export { useConfirmationState };

/** Returns a function that asks the user and resolves with their answer. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const [, openConfirmation] = useConfirmationState();
  const { role } = useTheme();
  return (confirmation) =>
    new Promise((resolve) => openConfirmation({ ...confirmation, role, resolve }));
}

export function ConfirmationProvider({ children }: PropsWithChildren): ReactNode {
  const state = useState<OpenConfirmation>();
  const [confirmation] = state;
  // A confirmation that another replaces counts as declined. An answered one is already resolved.
  useEffect(() => () => confirmation?.resolve(false), [confirmation]);
  return <ConfirmationContext value={state}>{children}</ConfirmationContext>;
}
