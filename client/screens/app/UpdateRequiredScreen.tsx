import { openURL } from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { useTranslation } from '@/hooks/useTranslation';
import { useDeviceServices } from '@/platform/device-services';

export function UpdateRequiredScreen(): ReactNode {
  const t = useTranslation();
  const { storeUrl } = useDeviceServices().application;
  useEffect(() => SplashScreen.hide(), []);
  return (
    <Screen>
      <StatusBar style="auto" />
      <ScreenBody
        footer={
          <Button
            icon="download"
            label={t('common.update.action')}
            onPress={() => openURL(storeUrl)}
          />
        }
      >
        <EmptyState
          illustration="update"
          title={t('common.update.title')}
          message={t('common.update.message')}
        />
      </ScreenBody>
    </Screen>
  );
}
