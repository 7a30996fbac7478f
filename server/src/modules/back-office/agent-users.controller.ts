import { Body, Controller, Get, Post, Query } from '@nestjs/common';

import type { Page } from '../../common/pagination.js';
import {
  AgentOnly,
  CurrentUser,
  IdParam,
  Returns,
  ReturnsNothing,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { type ReasonForm, reasonFormSchema } from '../audit/audit.schemas.js';
import {
  type AgentUser,
  agentUserPageSchema,
  type AgentUserQuery,
  agentUserQuerySchema,
  agentUserSchema,
  type AgentUserSummary,
} from './agent-users.schemas.js';
import { AgentUsersService } from './agent-users.service.js';
import { SuspensionsService } from './suspensions.service.js';

@AgentOnly()
@Controller('agent/users')
export class AgentUsersController {
  constructor(
    private readonly users: AgentUsersService,
    private readonly suspensions: SuspensionsService,
  ) {}

  @Get()
  @Returns(agentUserPageSchema)
  listAgentUsers(
    @Query({ schema: agentUserQuerySchema }) query: AgentUserQuery,
  ): Promise<Page<AgentUserSummary>> {
    return this.users.listUsers(query);
  }

  @Get(':userId')
  @Returns(agentUserSchema)
  getAgentUser(
    @CurrentUser() agent: UserRow,
    @IdParam('userId') userId: string,
  ): Promise<AgentUser> {
    return this.users.getUser(agent.id, userId);
  }

  @Post(':userId/suspend')
  @ReturnsNothing()
  suspendUser(
    @CurrentUser() agent: UserRow,
    @IdParam('userId') userId: string,
    @Body({ schema: reasonFormSchema }) { reason }: ReasonForm,
  ): Promise<void> {
    return this.suspensions.setSuspension(agent.id, userId, { isSuspended: true, reason });
  }

  @Post(':userId/reinstate')
  @ReturnsNothing()
  reinstateUser(
    @CurrentUser() agent: UserRow,
    @IdParam('userId') userId: string,
    @Body({ schema: reasonFormSchema }) { reason }: ReasonForm,
  ): Promise<void> {
    return this.suspensions.setSuspension(agent.id, userId, { isSuspended: false, reason });
  }
}
