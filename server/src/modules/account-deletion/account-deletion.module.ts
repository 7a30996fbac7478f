import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.js';
import { CancellationModule } from '../cancellation/cancellation.module.js';
import { CardsModule } from '../cards/cards.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { OffersModule } from '../offers/offers.module.js';
import { ParcelsModule } from '../parcels/parcels.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { UsersModule } from '../users/users.module.js';
import { WalletModule } from '../wallet/wallet.module.js';
import { AccountDeletionController } from './account-deletion.controller.js';
import { AccountDeletionRepository } from './account-deletion.repository.js';
import { AccountDeletionService } from './account-deletion.service.js';
import { ErasureService } from './erasure.service.js';
import { PersonalDataRepository } from './personal-data.repository.js';
import { UserPhotosRepository } from './user-photos.repository.js';

@Module({
  imports: [
    AuthModule,
    CancellationModule,
    CardsModule,
    JobsModule,
    OffersModule,
    ParcelsModule,
    PhotosModule,
    UsersModule,
    WalletModule,
  ],
  controllers: [AccountDeletionController],
  providers: [
    AccountDeletionService,
    AccountDeletionRepository,
    ErasureService,
    PersonalDataRepository,
    UserPhotosRepository,
  ],
})
export class AccountDeletionModule {}
