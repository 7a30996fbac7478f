import { NavigationContext, useIsFocused } from '@react-navigation/native';
import {
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { RoleContext } from '@/contexts/role-context';
import { createRequiredContext } from '@/lib/create-required-context';
import { useDeviceServices } from '@/platform/device-services';
import { Column } from './Stack';

type Layers = Record<string, ReactNode>;

const [OverlayContext, useSetLayers] =
  createRequiredContext<(computeLayers: (layers: Layers) => Layers) => void>('Overlay');

/**
 * Draws each mounted `Overlay` above the navigator. React Native's `Modal` would hide toasts, and
 * iOS refuses to present a second modal, such as the photo picker, while one is closing.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactNode {
  const [layers, setLayers] = useState<Layers>({});
  const topLayerId = Object.keys(layers).at(-1);
  return (
    <OverlayContext value={setLayers}>
      <Column grow collapsable={false} aria-hidden={topLayerId !== undefined}>
        {children}
      </Column>
      {Object.entries(layers).map(([layerId, layer]) => (
        <View
          key={layerId}
          collapsable={false}
          aria-hidden={layerId !== topLayerId}
          style={StyleSheet.absoluteFill}
        >
          {layer}
        </View>
      ))}
    </OverlayContext>
  );
}

interface OverlayProps extends PropsWithChildren {
  /** Called for Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
}

/**
 * Covers the app for as long as it is mounted and its screen is in front. `children` reach the host
 * one commit late, so a text input's state must live inside them, or its caret jumps on a phone.
 */
export function Overlay(props: OverlayProps): ReactNode {
  return useIsFocused() ? <OverlayLayer {...props} /> : null;
}

function OverlayLayer({ onClose, children }: OverlayProps): ReactNode {
  const layerId = useId();
  const setLayers = useSetLayers();
  const role = use(RoleContext);
  const navigation = use(NavigationContext);
  const { addBackListener } = useDeviceServices();
  const closeOverlay = useEffectEvent(onClose);

  useEffect(() => addBackListener(() => closeOverlay()), [addBackListener]);

  useLayoutEffect(() => {
    const layer = (
      <NavigationContext value={navigation}>
        <RoleContext value={role}>
          <Column grow collapsable={false} onAccessibilityEscape={onClose}>
            {children}
          </Column>
        </RoleContext>
      </NavigationContext>
    );
    setLayers((layers) => ({ ...layers, [layerId]: layer }));
  }, [children, layerId, navigation, onClose, role, setLayers]);

  useLayoutEffect(
    () => () => setLayers(({ [layerId]: _removed, ...otherLayers }) => otherLayers),
    [layerId, setLayers],
  );

  return null;
}
