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
  type RefusedOperation,
  refusedOperationPageSchema,
  type RefusedOperationQuery,
  refusedOperationQuerySchema,
} from './refused-operations.schemas.js';
import { RefusedOperationsService } from './refused-operations.service.js';

@AgentOnly()
@Controller('agent/refused-operations')
export class RefusedOperationsController {
  constructor(private readonly operations: RefusedOperationsService) {}

  @Get()
  @Returns(refusedOperationPageSchema)
  listRefusedOperations(
    @Query({ schema: refusedOperationQuerySchema }) query: RefusedOperationQuery,
  ): Promise<Page<RefusedOperation>> {
    return this.operations.listOperations(query);
  }

  @Post(':operationId/retry')
  @ReturnsNothing()
  retryOperation(
    @CurrentUser() agent: UserRow,
    @IdParam('operationId') operationId: string,
    @Body({ schema: reasonFormSchema }) { reason }: ReasonForm,
  ): Promise<void> {
    return this.operations.retryOperation(agent.id, operationId, reason);
  }

  @Post(':operationId/write-off')
  @ReturnsNothing()
  writeOffPayout(
    @CurrentUser() agent: UserRow,
    @IdParam('operationId') operationId: string,
    @Body({ schema: reasonFormSchema }) { reason }: ReasonForm,
  ): Promise<void> {
    return this.operations.writeOffPayout(agent.id, operationId, reason);
  }
}
