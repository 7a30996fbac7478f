import { Controller, Get, Param, Query, type StreamableFile } from '@nestjs/common';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import { toDownload } from '../../common/generated-file.js';
import { CurrentUser, Returns, ReturnsFile } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type EarningsQuery,
  earningsQuerySchema,
  periodSchema,
  type StatementQuery,
  statementQuerySchema,
  type YearlyEarnings,
  yearlyEarningsSchema,
} from './statements.schemas.js';
import { StatementsService } from './statements.service.js';

@Controller('statements')
export class StatementsController {
  constructor(private readonly statements: StatementsService) {}

  @Get()
  @Returns(yearlyEarningsSchema)
  getYearlyEarnings(
    @CurrentUser() user: UserRow,
    @Query({ schema: earningsQuerySchema }) { year }: EarningsQuery,
  ): Promise<YearlyEarnings> {
    return this.statements.getYearlyEarnings(user.id, year);
  }

  @Get(':period')
  @LimitedAs('computation')
  @ReturnsFile('application/pdf', 'text/csv')
  async getStatement(
    @CurrentUser() user: UserRow,
    @Param('period', { schema: periodSchema }) period: string,
    @Query({ schema: statementQuerySchema }) { format }: StatementQuery,
  ): Promise<StreamableFile> {
    return toDownload(await this.statements.renderStatement(user, period, format));
  }
}
