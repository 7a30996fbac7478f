import {
  getStateFromPath,
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import { use } from 'react';

import { LINKING, URL_PREFIX } from '@/constants/linking';

interface DeepLinks {
  isUrlShowing: (url: string) => boolean;
  /** Does nothing when the screen is already showing, or when this version has no such screen. */
  openUrl: (url: string) => void;
}

function parseUrl(url: string): { name: string; params?: object } | undefined {
  return getStateFromPath(url.replace(URL_PREFIX, ''), LINKING.config)?.routes.at(-1);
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
    if (route && !isUrlShowing(url)) {
      // `navigate` would reuse a current screen of the same name, with the other subject's state.
      navigation?.dispatch(StackActions.push(route.name, route.params));
    }
  }

  return { isUrlShowing, openUrl };
}
