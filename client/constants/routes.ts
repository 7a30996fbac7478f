import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Alert, HandoverAction } from '@api/types.gen';

export type ParcelsView = 'find' | 'shipments' | 'deliveries';

export type TabRoutes = {
  Map: undefined;
  Parcels: { view: ParcelsView } | undefined;
  Alerts: undefined;
  Messages: undefined;
  Account: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  SignInCode: { email: string; isJustSent: boolean };
  ProfileSetup: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  PhotoViewer: { photoId: string; photoIds: string[] };

  PostParcel: { source: 'draft' | 'similar' | 'edit' | 'new_dates'; id: string } | undefined;
  Shipment: { parcelId: string };
  Checkout: { parcelId: string };
  Receipt: { parcelId: string };
  ReportProblem: { parcelId: string };

  AlertForm: { alertId: string; isReturnTrip?: boolean } | undefined;
  ParcelDetail: { parcelId: string; detour?: { minutes: number; km: number } };
  RouteSheet: { parcelId: string };
  CodeEntry: { parcelId: string; action: HandoverAction };
  FillTrip: Pick<Alert, 'origin' | 'stops' | 'destination' | 'date'>;

  Cancellation: { parcelId: string };
  Review: { parcelId: string };
  Chat: { conversationId: string };
  Support: undefined;
  NewTicket: { parcelId?: string } | undefined;
  Ticket: { ticketId: string };

  Wallet: undefined;
  Statements: undefined;
  Invoices: undefined;
  BillingDetails: undefined;
  PayoutAccount: undefined;
  SavedCards: undefined;
  EditProfile: undefined;
  Vehicle: undefined;
  SavedAddresses: undefined;
  SavedAddress: { addressId: string } | undefined;
  PublicProfile: { userId: string };
  NotificationSettings: undefined;
  Preferences: undefined;
  ChangeEmail: undefined;
  MyData: undefined;
  Devices: undefined;
  BlockedUsers: undefined;
  Legal: undefined;
  Credits: undefined;
  DeleteAccount: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
