import { NavigationContainerRefContext } from '@react-navigation/native';
import axios from 'axios';
import { setStringAsync } from 'expo-clipboard';
import { type ReactNode, use, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { resolveApiUrl } from '@/api/http';
import { ActionSheet, type MenuAction } from '@/components/ActionMenu';
import { Chip } from '@/components/Chip';
import { SIZES, SPACING } from '@/constants/layout';
import { useSessionContext } from '@/contexts/SessionContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useDeviceServices } from '@/platform/device-services';
import { setSimulatedPosition, simulatedDrive } from './stand-ins/simulated-drive';
import TEST_LOGINS from './test-logins.json';

const TEST_CARDS = {
  '4242 4242 4242 4242': 'approved',
  '4000 0000 0000 0002': 'declined',
  '4000 0000 0000 3220': '3-D Secure',
  '4000 0000 0000 0259': 'times out',
  '4000 0000 0000 0119': 'fails',
};

const TEST_IBANS = {
  'FR76 3000 6000 0112 3456 7890 189': 'paid',
  'FR14 2004 1010 0505 0001 3M02 606': 'refused',
};

const TEST_POSITIONS = {
  Lyon: { latitude: 45.76, longitude: 4.84 },
  Avallon: { latitude: 47.49, longitude: 3.91 },
  Paris: { latitude: 48.86, longitude: 2.35 },
};

/** A chip over the screens that have test values. */
export function DevTools(): ReactNode {
  const insets = useSafeAreaInsets();
  const routeName = useCurrentRouteName();
  const menu = useScreenMenu(routeName);
  const [isOpen, setIsOpen] = useState(false);
  if (!menu) {
    return null;
  }
  return (
    <View
      id="dev-tools"
      style={[
        styles.chip,
        { top: insets.top + SPACING.xs },
        routeName === 'RouteSheet' && styles.besideMenu,
      ]}
    >
      <Chip icon="tool" label={menu.label} onPress={() => setIsOpen(true)} />
      {isOpen && <ActionSheet actions={menu.actions} onClose={() => setIsOpen(false)} />}
    </View>
  );
}

function useCurrentRouteName(): string | undefined {
  const navigation = use(NavigationContainerRefContext);
  const [routeName, setRouteName] = useState<string>();
  useEffect(
    () => navigation?.addListener('state', () => setRouteName(navigation.getCurrentRoute()?.name)),
    [navigation],
  );
  return routeName;
}

function useScreenMenu(
  routeName: string | undefined,
): { label: string; actions: MenuAction[] } | undefined {
  const { store } = useSessionContext();
  const { location } = useDeviceServices();
  const showToast = useToast();
  const signInMutation = useApiMutation({
    changes: [],
    mutationFn: async (email: string) =>
      store.signIn((await axios.post(resolveApiUrl('/dev/sessions'), { email })).data),
  });

  function createCopyActions(outcomesByNumber: Record<string, string>): MenuAction[] {
    return Object.entries(outcomesByNumber).map(([number, outcome]) => ({
      icon: 'copy',
      label: `${number} · ${outcome}`,
      onPress: () =>
        setStringAsync(number).then(() => showToast({ tone: 'success', title: 'Copied' })),
    }));
  }

  const positionActions = Object.entries(TEST_POSITIONS).map(
    ([townName, position]): MenuAction => ({
      icon: 'map-pin',
      label: `Start from ${townName}`,
      onPress: () => setSimulatedPosition(position),
    }),
  );

  switch (routeName) {
    case 'RouteSheet':
      return location === simulatedDrive ? { label: 'Drive', actions: positionActions } : undefined;
    case 'Welcome':
      return {
        label: 'Test logins',
        actions: TEST_LOGINS.filter(({ role }) => role !== 'agent').map(
          ({ email, name, role }) => ({
            icon: 'log-in',
            label: `${name} · ${role}`,
            onPress: () => signInMutation.mutate(email),
          }),
        ),
      };
    case 'Checkout':
      return { label: 'Test cards', actions: createCopyActions(TEST_CARDS) };
    case 'PayoutAccount':
      return { label: 'IBANs', actions: createCopyActions(TEST_IBANS) };
    default:
      return undefined;
  }
}

const styles = StyleSheet.create({
  chip: { position: 'absolute', right: SPACING.sm },
  besideMenu: { marginRight: SIZES.touchTarget },
});
