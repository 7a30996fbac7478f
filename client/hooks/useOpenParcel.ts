import { useNavigation } from '@react-navigation/native';

import type { ViewerRole } from '@api/types.gen';

const SCREENS_BY_ROLE = {
  sender: 'Shipment',
  driver: 'RouteSheet',
  visitor: 'ParcelDetail',
} as const;

/**
 * Returns a function that opens the screen that `role` has for a parcel. It goes back to that screen
 * when it is already in the stack, so that a parcel and its chat do not stack up without end.
 */
export function useOpenParcel(): (parcelId: string, role: ViewerRole) => void {
  const navigation = useNavigation();

  return (parcelId, role) => {
    const screenName = SCREENS_BY_ROLE[role];
    const params = navigation
      .getState()
      ?.routes.findLast(({ name }) => name === screenName)?.params;
    const isInStack = params !== undefined && 'parcelId' in params && params.parcelId === parcelId;
    navigation.navigate(screenName, { parcelId }, { pop: isInStack, merge: isInStack });
  };
}
