import { Module } from '@nestjs/common';

import { AuditModule } from '../audit/audit.module.js';
import { JobsModule } from '../jobs/jobs.module.js';
import { EarningsRepository } from './earnings.repository.js';
import { EarningsService } from './earnings.service.js';
import { MarketplaceController } from './marketplace.controller.js';
import { MarketplaceRepository } from './marketplace.repository.js';
import { MarketplaceService } from './marketplace.service.js';

@Module({
  imports: [AuditModule, JobsModule],
  controllers: [MarketplaceController],
  providers: [EarningsRepository, EarningsService, MarketplaceRepository, MarketplaceService],
})
export class MarketplaceModule {}
