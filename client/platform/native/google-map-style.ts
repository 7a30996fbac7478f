import type { MapStyleElement } from 'react-native-maps';

import type { MapColors } from '@/constants/map-colors';

const HIDDEN = [{ visibility: 'off' }];

/** Keeps land, water, roads and town names, and hides shops, transit and road shields. */
export function createGoogleMapStyle(colors: MapColors): MapStyleElement[] {
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: HIDDEN },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.border }],
    },
    { featureType: 'administrative.province', elementType: 'labels', stylers: HIDDEN },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry',
      stylers: [{ color: colors.builtArea }],
    },
    { featureType: 'poi', stylers: HIDDEN },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'transit', stylers: HIDDEN },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
    { featureType: 'water', elementType: 'labels', stylers: HIDDEN },
  ];
}
