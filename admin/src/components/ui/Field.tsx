import { clsx } from 'clsx';
import { type ComponentProps, type ReactNode, useId } from 'react';

interface FieldTexts {
  label: string;
  hint?: string;
  error?: string;
}

interface ControlProps {
  id: string;
  'aria-invalid': boolean;
  'aria-describedby': string;
}

interface FieldProps extends FieldTexts {
  children: (controlProps: ControlProps) => ReactNode;
}

/** Ties a label, a hint and an error to one control. */
export function Field({ label, hint, error, children: renderControl }: FieldProps): ReactNode {
  const controlId = useId();
  const descriptionId = useId();
  return (
    <div className="flex min-w-0 flex-col gap-1.5">
      <label htmlFor={controlId} className="font-semibold wrap-anywhere">
        {label}
      </label>
      {renderControl({
        id: controlId,
        'aria-invalid': error !== undefined,
        'aria-describedby': descriptionId,
      })}
      <div id={descriptionId} className="text-xs text-muted empty:hidden">
        {error ? <FieldError message={error} /> : hint}
      </div>
    </div>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  return (
    message && (
      <p role="alert" className="text-xs font-medium text-danger">
        {message}
      </p>
    )
  );
}

export function TextField({
  label,
  hint,
  error,
  unit,
  className,
  ...props
}: FieldTexts & ComponentProps<'input'> & { unit?: string }): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => (
        <div className="relative flex items-center">
          <input
            className={clsx('form-control w-full', unit && 'pr-8', className)}
            {...controlProps}
            {...props}
          />
          {unit && <span className="absolute right-3 text-muted">{unit}</span>}
        </div>
      )}
    </Field>
  );
}

export function TextAreaField({
  label,
  hint,
  error,
  ...props
}: FieldTexts & ComponentProps<'textarea'>): ReactNode {
  return (
    <Field label={label} hint={hint} error={error}>
      {(controlProps) => (
        <textarea
          className="form-control field-sizing-content max-h-72 min-h-20 w-full resize-none"
          {...controlProps}
          {...props}
        />
      )}
    </Field>
  );
}
