import type { ReactNode } from 'react';

import { RoleContext } from '@/contexts/role-context';
import { BlockedUsersScreen } from '@/screens/account/BlockedUsersScreen';
import { ChangeEmailScreen } from '@/screens/account/ChangeEmailScreen';
import { CreditsScreen } from '@/screens/account/CreditsScreen';
import { DeleteAccountScreen } from '@/screens/account/DeleteAccountScreen';
import { DevicesScreen } from '@/screens/account/DevicesScreen';
import { EditProfileScreen } from '@/screens/account/EditProfileScreen';
import { LegalScreen } from '@/screens/account/LegalScreen';
import { MyDataScreen } from '@/screens/account/MyDataScreen';
import { PreferencesScreen } from '@/screens/account/PreferencesScreen';
import { VehicleScreen } from '@/screens/account/VehicleScreen';
import { AlertFormScreen } from '@/screens/alerts/AlertFormScreen';
import { PhotoViewerScreen } from '@/screens/app/PhotoViewerScreen';
import { CancellationScreen } from '@/screens/cancellation/CancellationScreen';
import { SavedCardsScreen } from '@/screens/cards/SavedCardsScreen';
import { ChatScreen } from '@/screens/chat/ChatScreen';
import { CheckoutScreen } from '@/screens/checkout/CheckoutScreen';
import { BillingDetailsScreen } from '@/screens/invoices/BillingDetailsScreen';
import { InvoicesScreen } from '@/screens/invoices/InvoicesScreen';
import { NotificationSettingsScreen } from '@/screens/notifications/NotificationSettingsScreen';
import { ParcelDetailScreen } from '@/screens/parcel-detail/ParcelDetailScreen';
import { PostParcelScreen } from '@/screens/posting/PostParcelScreen';
import { SavedAddressesScreen } from '@/screens/posting/saved-addresses/SavedAddressesScreen';
import { SavedAddressScreen } from '@/screens/posting/saved-addresses/SavedAddressScreen';
import { PublicProfileScreen } from '@/screens/reviews/PublicProfileScreen';
import { ReviewScreen } from '@/screens/reviews/ReviewScreen';
import { CodeEntryScreen } from '@/screens/route-sheet/CodeEntryScreen';
import { RouteSheetScreen } from '@/screens/route-sheet/RouteSheetScreen';
import { ReceiptScreen } from '@/screens/shipment/ReceiptScreen';
import { ShipmentScreen } from '@/screens/shipment/ShipmentScreen';
import { StatementsScreen } from '@/screens/statements/StatementsScreen';
import { NewTicketScreen } from '@/screens/support/NewTicketScreen';
import { ReportProblemScreen } from '@/screens/support/ReportProblemScreen';
import { SupportScreen } from '@/screens/support/SupportScreen';
import { TicketScreen } from '@/screens/support/TicketScreen';
import { FillTripScreen } from '@/screens/trips/FillTripScreen';
import { PayoutAccountScreen } from '@/screens/wallet/PayoutAccountScreen';
import { WalletScreen } from '@/screens/wallet/WalletScreen';
import { HomeTabs } from './HomeTabs';
import { Stack, STACK_OPTIONS } from './stack';

/** Not a native modal, which on iOS would cover our sheets and toasts. */
const SLIDE_UP = { animation: 'slide_from_bottom' } as const;

export function MainStack(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Group
        screenLayout={({ children }) => <RoleContext value="sender">{children}</RoleContext>}
      >
        <Stack.Screen name="PostParcel" component={PostParcelScreen} options={SLIDE_UP} />
        <Stack.Screen name="SavedAddresses" component={SavedAddressesScreen} />
        <Stack.Screen name="SavedAddress" component={SavedAddressScreen} />
        <Stack.Screen name="Shipment" component={ShipmentScreen} />
        <Stack.Screen name="Checkout" component={CheckoutScreen} />
        <Stack.Screen name="SavedCards" component={SavedCardsScreen} />
        <Stack.Screen name="Receipt" component={ReceiptScreen} />
        <Stack.Screen name="Invoices" component={InvoicesScreen} />
        <Stack.Screen name="BillingDetails" component={BillingDetailsScreen} />
        <Stack.Screen name="ReportProblem" component={ReportProblemScreen} />
      </Stack.Group>
      <Stack.Screen
        name="PhotoViewer"
        component={PhotoViewerScreen}
        options={{ animation: 'fade' }}
      />
      <Stack.Screen name="AlertForm" component={AlertFormScreen} />
      <Stack.Screen name="ParcelDetail" component={ParcelDetailScreen} />
      <Stack.Screen name="RouteSheet" component={RouteSheetScreen} />
      <Stack.Screen name="CodeEntry" component={CodeEntryScreen} options={SLIDE_UP} />
      <Stack.Screen name="FillTrip" component={FillTripScreen} />
      <Stack.Screen name="Cancellation" component={CancellationScreen} />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Chat" component={ChatScreen} />
      <Stack.Screen name="Support" component={SupportScreen} />
      <Stack.Screen name="NewTicket" component={NewTicketScreen} />
      <Stack.Screen name="Ticket" component={TicketScreen} />
      <Stack.Screen name="Wallet" component={WalletScreen} />
      <Stack.Screen name="Statements" component={StatementsScreen} />
      <Stack.Screen name="PayoutAccount" component={PayoutAccountScreen} />
      <Stack.Screen name="EditProfile" component={EditProfileScreen} />
      <Stack.Screen name="Vehicle" component={VehicleScreen} />
      <Stack.Screen name="PublicProfile" component={PublicProfileScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="Preferences" component={PreferencesScreen} />
      <Stack.Screen name="ChangeEmail" component={ChangeEmailScreen} />
      <Stack.Screen name="MyData" component={MyDataScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="Legal" component={LegalScreen} />
      <Stack.Screen name="Credits" component={CreditsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  );
}
