import { NavigationContainer } from '@react-navigation/native';
import { renderAsync } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { OverlayHost } from '@/components/Overlay';
import { PreferencesProvider } from '@/contexts/PreferencesContext';
import { type DeviceServices, DeviceServicesContext } from '@/platform/device-services';

const DEFAULT_SERVICES: Partial<DeviceServices> = {
  addBackListener: () => jest.fn(),
  moveScreenReaderFocus: jest.fn(),
};

/** Renders one component with the providers that primitives need, and no server. */
export function renderComponent(component: ReactNode, services: Partial<DeviceServices> = {}) {
  return renderAsync(
    <GestureHandlerRootView>
      <DeviceServicesContext value={{ ...DEFAULT_SERVICES, ...services } as DeviceServices}>
        <PreferencesProvider>
          <NavigationContainer>
            <OverlayHost>{component}</OverlayHost>
          </NavigationContainer>
        </PreferencesProvider>
      </DeviceServicesContext>
    </GestureHandlerRootView>,
  );
}
