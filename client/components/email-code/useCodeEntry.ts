import { useState } from 'react';

import { CodeFormSchema } from '@api/schemas.gen';
import { getErrorBody } from '@/api/errors';
import type { Change } from '@/api/resource-queries';
import { useApiMutation } from '@/hooks/useApiMutation';

export const EMAIL_CODE_LENGTH = CodeFormSchema.properties.code.maxLength;

interface CodeEntryOptions {
  mutationFn: (code: string) => Promise<unknown>;
  changes: Change[];
  retry?: false;
  onSuccess?: () => void;
  navigateOnSuccess?: () => void;
}

export interface CodeEntry {
  code: string;
  changeCode: (code: string) => void;
  error: Error | null;
  clearError: () => void;
  submitButtonProps: { disabled: boolean; isBusy: boolean; onPress: () => void };
}

/** Holds an e-mailed code as it is typed, and submits it with its last digit. */
export function useCodeEntry(options: CodeEntryOptions): CodeEntry {
  const [code, setCode] = useState('');
  const { mutate, reset, error, isPending } = useApiMutation({
    ...options,
    onError: (failure) => getErrorBody(failure) && setCode(''),
  });

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === EMAIL_CODE_LENGTH && !isPending) {
      mutate(nextCode);
    }
  }

  return {
    code,
    changeCode,
    error,
    clearError: reset,
    submitButtonProps: {
      disabled: code.length < EMAIL_CODE_LENGTH,
      isBusy: isPending,
      onPress: () => mutate(code),
    },
  };
}
