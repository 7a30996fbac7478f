import { Module } from '@nestjs/common';

import { AccountDeletionModule } from './modules/account-deletion/account-deletion.module.js';
import { AccountExportModule } from './modules/account-export/account-export.module.js';
import { AddressesModule } from './modules/addresses/addresses.module.js';
import { AgentPaymentsModule } from './modules/agent-payments/agent-payments.module.js';
import { AlertsModule } from './modules/alerts/alerts.module.js';
import { AppSupportModule } from './modules/app-support/app-support.module.js';
import { AuthModule } from './modules/auth/auth.module.js';
import { BackOfficeModule } from './modules/back-office/back-office.module.js';
import { CancellationModule } from './modules/cancellation/cancellation.module.js';
import { CardsModule } from './modules/cards/cards.module.js';
import { ChatModule } from './modules/chat/chat.module.js';
import { CheckoutModule } from './modules/checkout/checkout.module.js';
import { CleanupModule } from './modules/cleanup/cleanup.module.js';
import { CompletionModule } from './modules/completion/completion.module.js';
import { DisputesModule } from './modules/disputes/disputes.module.js';
import { DraftsModule } from './modules/drafts/drafts.module.js';
import { DriverPositionsModule } from './modules/driver-positions/driver-positions.module.js';
import { EstimatesModule } from './modules/estimates/estimates.module.js';
import { HandoverModule } from './modules/handover/handover.module.js';
import { HealthModule } from './modules/health/health.module.js';
import { InvitationsModule } from './modules/invitations/invitations.module.js';
import { InvoicesModule } from './modules/invoices/invoices.module.js';
import { LegalModule } from './modules/legal/legal.module.js';
import { MarketplaceModule } from './modules/marketplace/marketplace.module.js';
import { NotificationsModule } from './modules/notifications/notifications.module.js';
import { OffersModule } from './modules/offers/offers.module.js';
import { ParcelsModule } from './modules/parcels/parcels.module.js';
import { PhotosModule } from './modules/photos/photos.module.js';
import { PlacesModule } from './modules/places/places.module.js';
import { RemindersModule } from './modules/reminders/reminders.module.js';
import { ReviewsModule } from './modules/reviews/reviews.module.js';
import { RoutingModule } from './modules/routing/routing.module.js';
import { SchedulingModule } from './modules/scheduling/scheduling.module.js';
import { SearchModule } from './modules/search/search.module.js';
import { StatementsModule } from './modules/statements/statements.module.js';
import { TicketsModule } from './modules/tickets/tickets.module.js';
import { TrackingModule } from './modules/tracking/tracking.module.js';
import { TripsModule } from './modules/trips/trips.module.js';
import { UsersModule } from './modules/users/users.module.js';
import { WalletModule } from './modules/wallet/wallet.module.js';

@Module({
  imports: [
    AccountDeletionModule,
    AccountExportModule,
    AgentPaymentsModule,
    AlertsModule,
    InvitationsModule,
    AppSupportModule,
    AuthModule,
    BackOfficeModule,
    CancellationModule,
    CardsModule,
    ChatModule,
    CheckoutModule,
    CleanupModule,
    CompletionModule,
    DisputesModule,
    DraftsModule,
    AddressesModule,
    DriverPositionsModule,
    EstimatesModule,
    HandoverModule,
    HealthModule,
    InvoicesModule,
    LegalModule,
    MarketplaceModule,
    NotificationsModule,
    OffersModule,
    ParcelsModule,
    PhotosModule,
    PlacesModule,
    RemindersModule,
    ReviewsModule,
    RoutingModule,
    SchedulingModule,
    SearchModule,
    StatementsModule,
    TicketsModule,
    TrackingModule,
    TripsModule,
    UsersModule,
    WalletModule,
  ],
})
export class AppModule {}
