import { clsx } from 'clsx';
import { X } from 'lucide-react';
import { Dialog as RadixDialog } from 'radix-ui';
import type { ReactNode } from 'react';

import { Button } from './Button';

interface DialogProps extends Pick<RadixDialog.DialogProps, 'open' | 'onOpenChange' | 'children'> {
  /** The button that opens the dialog, and takes the focus back when it closes. */
  trigger: ReactNode;
  title: string;
  description: string;
  isWide?: boolean;
}

export function Dialog({
  trigger,
  title,
  description,
  isWide = false,
  children,
  ...rootProps
}: DialogProps): ReactNode {
  return (
    <RadixDialog.Root {...rootProps}>
      <RadixDialog.Trigger asChild>{trigger}</RadixDialog.Trigger>
      <RadixDialog.Portal>
        <RadixDialog.Overlay className="fixed inset-0 z-20 grid place-items-center overflow-y-auto bg-overlay p-4">
          <RadixDialog.Content
            className={clsx(
              'relative flex w-full flex-col gap-4 rounded-3xl border bg-card p-6',
              isWide ? 'max-w-4xl' : 'max-w-md',
            )}
          >
            <div className="wrap-anywhere">
              <RadixDialog.Title className="pr-8 text-xl font-bold">{title}</RadixDialog.Title>
              <RadixDialog.Description className="mt-1.5 text-muted">
                {description}
              </RadixDialog.Description>
            </div>
            {children}
            <RadixDialog.Close
              aria-label="Close"
              className="absolute top-4 right-4 grid size-11 place-items-center rounded-full text-muted hover:bg-subtle"
            >
              <X size={20} />
            </RadixDialog.Close>
          </RadixDialog.Content>
        </RadixDialog.Overlay>
      </RadixDialog.Portal>
    </RadixDialog.Root>
  );
}

/** A dialog's last row: a close button, then `children`. */
export function DialogActions({ children }: { children: ReactNode }): ReactNode {
  return (
    <div className="flex flex-wrap justify-end gap-2">
      <RadixDialog.Close asChild>
        <Button>Go back</Button>
      </RadixDialog.Close>
      {children}
    </div>
  );
}
