import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { useTranslation } from '@/hooks/useTranslation';
import { TextField } from '../form/TextField';

interface EmailFieldProps {
  control: Control<{ email: string }>;
  label: string;
  hint: string;
  /** Ignores the return key, since a second request for a code would be rate-limited. */
  isBusy: boolean;
  onSubmit: () => void;
}

/** The address to which a code is sent. */
export function EmailField({ isBusy, onSubmit, ...fieldProps }: EmailFieldProps): ReactNode {
  const t = useTranslation();
  return (
    <TextField
      {...fieldProps}
      name="email"
      placeholder={t('signIn.emailPlaceholder')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      onSubmitEditing={isBusy ? undefined : () => onSubmit()}
    />
  );
}
