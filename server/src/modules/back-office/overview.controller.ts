import { Controller, Get } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { AgentOnly, CurrentUser, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { OverviewRepository } from './overview.repository.js';
import { type Overview, overviewSchema } from './overview.schemas.js';

@AgentOnly()
@Controller('agent/overview')
export class OverviewController {
  constructor(
    private readonly repository: OverviewRepository,
    private readonly clock: Clock,
  ) {}

  @Get()
  @Returns(overviewSchema)
  getOverview(@CurrentUser() agent: UserRow): Promise<Overview> {
    return this.repository.getOverview(agent.id, toCalendarDate(this.clock.now()));
  }
}
