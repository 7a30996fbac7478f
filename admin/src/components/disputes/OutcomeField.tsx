import type { ComponentProps, ReactNode } from 'react';

import { OUTCOME_TEXTS } from '@/constants/disputes';
import { FieldError } from '../ui/Field';

export function OutcomeField({
  error,
  ...inputProps
}: ComponentProps<'input'> & { error?: string }): ReactNode {
  return (
    <fieldset className="flex flex-col gap-2">
      <legend className="sr-only">Outcome</legend>
      {Object.entries(OUTCOME_TEXTS).map(([outcome, { label, hint }]) => (
        <label
          key={outcome}
          className="flex cursor-pointer items-center justify-between gap-3 rounded-lg border px-3 py-2 ring-primary hover:bg-page has-checked:border-primary has-checked:ring-1"
        >
          <span>
            <span className="block font-semibold">{label}</span>
            <span className="block text-xs text-muted">{hint}</span>
          </span>
          <input type="radio" value={outcome} className="size-4 accent-primary" {...inputProps} />
        </label>
      ))}
      <FieldError message={error} />
    </fieldset>
  );
}
