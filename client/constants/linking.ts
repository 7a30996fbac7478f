import type { LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from './routes';

export const URL_PREFIX = 'hayon://';

/** The paths are those that the server puts in pushes and banners. */
export const LINKING = {
  prefixes: [URL_PREFIX],
  config: {
    initialRouteName: 'Home',
    screens: {
      Home: { screens: { Alerts: 'alerts' } },
      ParcelDetail: 'parcels/:parcelId',
      Shipment: 'shipments/:parcelId',
      RouteSheet: 'route-sheets/:parcelId',
      Chat: 'conversations/:conversationId',
      Support: 'support',
      Ticket: 'tickets/:ticketId',
      Wallet: 'wallet',
    },
  },
} satisfies LinkingOptions<StackRoutes>;
