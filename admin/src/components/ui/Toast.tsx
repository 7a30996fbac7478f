import { CircleAlert, CircleCheck } from 'lucide-react';
import { Toast as RadixToast } from 'radix-ui';
import { createContext, type ReactNode, use, useState } from 'react';

interface Toast {
  message: string;
  isError?: boolean;
}

type ShowToast = (toast: Toast) => void;

const ToastContext = createContext<ShowToast | null>(null);

export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast must be called inside a ToastProvider.');
  }
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast & { id: number }>();

  function showToast(nextToast: Toast): void {
    setToast((previousToast) => ({ ...nextToast, id: (previousToast?.id ?? 0) + 1 }));
  }

  return (
    <RadixToast.Provider>
      <ToastContext value={showToast}>{children}</ToastContext>
      {toast && (
        <RadixToast.Root
          key={toast.id}
          className="flex items-center gap-2.5 rounded-xl bg-foreground px-4 py-3 font-medium text-page motion-safe:transition-transform starting:translate-y-6"
        >
          {toast.isError ? <CircleAlert size={18} /> : <CircleCheck size={18} />}
          <RadixToast.Description>{toast.message}</RadixToast.Description>
        </RadixToast.Root>
      )}
      <RadixToast.Viewport className="fixed bottom-6 left-1/2 z-30 -translate-x-1/2" />
    </RadixToast.Provider>
  );
}
