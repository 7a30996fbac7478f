import {
  getStateFromPath,
  NavigationContainerRefContext,
  type NavigationState,
  type PartialState,
  StackActions,
} from '@react-navigation/native';
import { parse } from 'expo-linking';
import { use } from 'react';

import { LINKING } from '@/constants/linking';
import type { StackRoutes } from '@/constants/routes';

interface DeepLinks {
  isUrlShowing: (url: string) => boolean;
  /** Does nothing when the screen is already showing, or when this version has no such screen. */
  openUrl: (url: string) => void;
}

function parseUrl(url: string): PartialState<NavigationState>['routes'][number] | undefined {
  // With a custom scheme, the first segment of the path is parsed as the hostname.
  const { hostname, path } = parse(url);
  return getStateFromPath<StackRoutes>([hostname, path].join('/'), LINKING.config)?.routes.at(-1);
}

export function useDeepLinks(): DeepLinks {
  const navigation = use(NavigationContainerRefContext);

  function isUrlShowing(url: string): boolean {
    const route = parseUrl(url);
    const currentRoute = navigation?.getCurrentRoute();
    const currentParams: Record<string, unknown> = { ...currentRoute?.params };
    return (
      route?.name === currentRoute?.name &&
      Object.entries(route?.params ?? {}).every(([name, value]) => currentParams[name] === value)
    );
  }

  function openUrl(url: string): void {
    const route = parseUrl(url);
    const tab = route?.state?.routes.at(-1);
    if (tab) {
      navigation?.dispatch(StackActions.popTo('Home', { screen: tab.name }));
    } else if (route && !isUrlShowing(url)) {
      // `navigate` would reuse a current screen of the same name, with the other subject's state.
      navigation?.dispatch(StackActions.push(route.name, route.params));
    }
  }

  return { isUrlShowing, openUrl };
}
