import {
  type BottomTabNavigationOptions,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { RouteProp } from '@react-navigation/native';
import { BlurView } from 'expo-blur';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import type { IconName } from '@/constants/icons';
import { SIZES } from '@/constants/layout';
import type { TabRoutes } from '@/constants/routes';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { AccountScreen } from '@/screens/account/AccountScreen';
import { AlertsScreen } from '@/screens/alerts/AlertsScreen';
import { MessagesScreen } from '@/screens/chat/MessagesScreen';
import { useUnreadCount } from '@/screens/chat/useUnreadCount';
import { ParcelsScreen } from '@/screens/parcels/ParcelsScreen';
import { MapScreen } from '@/screens/search/MapScreen';

const Tabs = createBottomTabNavigator<TabRoutes>();

const TAB_ICONS: Record<keyof TabRoutes, IconName> = {
  Map: 'map',
  Parcels: 'package',
  Alerts: 'bell',
  Messages: 'message-circle',
  Account: 'user',
};

export function HomeTabs(): ReactNode {
  const t = useTranslation();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const unreadCount = useUnreadCount();

  function createTabOptions({ name, params }: RouteProp<TabRoutes>): BottomTabNavigationOptions {
    const title = t(`common.tabs.${name}`);
    const activeColor = params?.view === 'shipments' ? 'sender' : 'driver';
    const badgeCount = name === 'Messages' && unreadCount > 0 ? unreadCount : undefined;
    return {
      title,
      headerShown: false,
      tabBarAccessibilityLabel: badgeCount
        ? `${title}, ${t('common.unreadCount', { count: badgeCount })}`
        : title,
      tabBarBadge: badgeCount,
      // The badge has a fixed height, which clips scaled text on Android.
      tabBarAllowFontScaling: false,
      tabBarBadgeStyle: styles.badge,
      tabBarStyle: [styles.tabBar, { height: SIZES.header + insets.bottom }],
      tabBarLabelPosition: 'below-icon',
      tabBarIcon: ({ focused }) => (
        <Icon name={TAB_ICONS[name]} size={24} color={focused ? activeColor : 'muted'} />
      ),
      tabBarLabel: ({ focused }) => (
        <AppText
          variant="caption"
          weight={focused ? 'semibold' : 'medium'}
          color={focused ? activeColor : 'muted'}
          allowFontScaling={false}
          style={styles.label}
        >
          {title}
        </AppText>
      ),
      tabBarBackground:
        Platform.OS === 'ios'
          ? () => (
              <BlurView
                intensity={100}
                tint={isDark ? 'systemChromeMaterialDark' : 'systemChromeMaterialLight'}
                style={StyleSheet.absoluteFill}
              />
            )
          : undefined,
    };
  }

  return (
    <Tabs.Navigator screenOptions={({ route }) => createTabOptions(route)}>
      <Tabs.Screen name="Map" component={MapScreen} />
      <Tabs.Screen name="Parcels" component={ParcelsScreen} />
      <Tabs.Screen name="Alerts" component={AlertsScreen} />
      <Tabs.Screen name="Messages" component={MessagesScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { position: 'absolute', elevation: 0, paddingTop: 2 },
  // Cancels the tab's own padding, which would break "Messages" on a 320-point screen.
  label: { flexShrink: 0, marginHorizontal: -5 },
  badge: { fontFamily: FONT_FAMILIES.semibold, fontSize: TEXT_VARIANTS.caption.fontSize },
});
