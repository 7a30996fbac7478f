import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import { toDownload } from '../../common/generated-file.js';
import { AgentOnly, CurrentUser, Returns, ReturnsFile } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { EarningsService } from './earnings.service.js';
import {
  type EarningsQuery,
  earningsQuerySchema,
  type Marketplace,
  type MarketplaceQuery,
  marketplaceQuerySchema,
  marketplaceSchema,
} from './marketplace.schemas.js';
import { MarketplaceService } from './marketplace.service.js';

@AgentOnly()
@Controller('agent/marketplace')
export class MarketplaceController {
  constructor(
    private readonly marketplace: MarketplaceService,
    private readonly earnings: EarningsService,
  ) {}

  @Get()
  @LimitedAs('computation')
  @Returns(marketplaceSchema)
  getMarketplace(
    @Query({ schema: marketplaceQuerySchema }) query: MarketplaceQuery,
  ): Promise<Marketplace> {
    return this.marketplace.getMarketplace(query);
  }

  @Get('driver-earnings')
  @LimitedAs('computation')
  @ReturnsFile('text/csv')
  async exportDriverEarnings(
    @CurrentUser() agent: UserRow,
    @Query({ schema: earningsQuerySchema }) query: EarningsQuery,
  ): Promise<StreamableFile> {
    return toDownload(await this.earnings.exportYearlyEarnings(agent.id, query.year));
  }
}
