import { Controller, Get, Header, Query, type StreamableFile } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import { AgentOnly, CurrentUser, Returns } from '../../common/route.decorators.js';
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
  @Header('Cache-Control', 'no-store')
  @ApiProduces('text/csv')
  @ApiOkResponse({ schema: { type: 'string', format: 'binary' } })
  exportDriverEarnings(
    @CurrentUser() agent: UserRow,
    @Query({ schema: earningsQuerySchema }) query: EarningsQuery,
  ): Promise<StreamableFile> {
    return this.earnings.exportYearlyEarnings(agent.id, query.year);
  }
}
