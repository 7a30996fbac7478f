import { useNavigation } from '@react-navigation/native';

import type { ParcelsView } from '@/constants/routes';

/** Returns a function that closes the screens above the tabs and shows `view` in Parcels. */
export function useOpenParcelsView(view: ParcelsView): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Home', { screen: 'Parcels', params: { view } }, { pop: true });
}
