import { useNavigation } from '@react-navigation/native';

export function useOpenResultList(): () => void {
  const navigation = useNavigation();
  return () => navigation.navigate('Home', { screen: 'Parcels', params: { view: 'find' } });
}
