import { Controller, Get, Query } from '@nestjs/common';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import type { Page } from '../../common/pagination.js';
import { CurrentUser, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import type { Quote } from '../payments/quote.js';
import {
  type PriceEstimate,
  priceEstimateSchema,
  type PriceQuery,
  priceQuerySchema,
  quotePageSchema,
  type QuoteQuery,
  quoteQuerySchema,
  type SizeEstimate,
  sizeEstimateSchema,
  type SizeQuery,
  sizeQuerySchema,
} from './estimates.schemas.js';
import { EstimatesService } from './estimates.service.js';

@Controller('estimates')
export class EstimatesController {
  constructor(private readonly estimates: EstimatesService) {}

  @Get('size')
  @Returns(sizeEstimateSchema)
  estimateSize(@Query({ schema: sizeQuerySchema }) query: SizeQuery): SizeEstimate {
    return this.estimates.estimateSize(query);
  }

  @Get('price')
  @LimitedAs('computation')
  @Returns(priceEstimateSchema)
  estimatePrice(
    @CurrentUser() user: UserRow,
    @Query({ schema: priceQuerySchema }) query: PriceQuery,
  ): Promise<PriceEstimate> {
    return this.estimates.estimatePrice(user.id, query);
  }

  @Get('quotes')
  @Returns(quotePageSchema)
  listCoverQuotes(@Query({ schema: quoteQuerySchema }) query: QuoteQuery): Page<Quote> {
    return { items: this.estimates.listCoverQuotes(query.priceCents), nextCursor: null };
  }
}
