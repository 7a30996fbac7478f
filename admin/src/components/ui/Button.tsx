import { clsx } from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';

const VARIANT_CLASSES = {
  primary: 'bg-primary-button text-on-button hover:brightness-90',
  secondary: 'border border-input-border bg-card hover:bg-subtle',
  danger: 'bg-danger-button text-on-button hover:brightness-90',
  dangerOutline: 'border border-input-border bg-card text-danger hover:bg-danger-tint',
};

interface ButtonProps extends ComponentProps<'button'> {
  variant?: keyof typeof VARIANT_CLASSES;
  icon?: LucideIcon;
  /** Ignores presses but, unlike `disabled`, keeps the keyboard focus. */
  isBusy?: boolean;
}

export function Button({
  variant = 'secondary',
  icon,
  isBusy = false,
  className,
  children,
  onClick,
  ...props
}: ButtonProps): ReactNode {
  const Icon = isBusy ? LoaderCircle : icon;
  return (
    <button
      type="button"
      aria-disabled={isBusy || undefined}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      className={clsx(
        'inline-flex min-h-11 items-center justify-center gap-2 rounded-xl px-4 font-semibold whitespace-nowrap transition-transform disabled:pointer-events-none disabled:opacity-40 motion-safe:active:scale-98',
        VARIANT_CLASSES[variant],
        className,
      )}
      {...props}
    >
      {Icon && <Icon size={16} className={clsx(isBusy && 'animate-spin')} />}
      {children}
    </button>
  );
}
