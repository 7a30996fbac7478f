import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { recordCrash } from '@/offline/crash-reports';
import { useDeviceServices } from '@/platform/device-services';
import { CrashScreen } from './CrashScreen';

/** Reports each uncaught error, and replaces `children` with `CrashScreen` when they fail to render. */
export function CrashBoundary({ children }: PropsWithChildren): ReactNode {
  const { version: appVersion, addErrorListener } = useDeviceServices().application;

  useEffect(
    () => addErrorListener((error, isFatal) => recordCrash(error, { appVersion, isFatal })),
    [addErrorListener, appVersion],
  );

  function handleRenderError(error: unknown): void {
    SplashScreen.hide();
    void recordCrash(error, { appVersion, isFatal: false });
  }

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={handleRenderError}>
      {children}
    </ErrorBoundary>
  );
}
