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
import {
  type AgentCancellationForm,
  agentCancellationFormSchema,
  type AgentHandoverForm,
  agentHandoverFormSchema,
  type AgentParcel,
  agentParcelPageSchema,
  type AgentParcelQuery,
  agentParcelQuerySchema,
  agentParcelSchema,
  type AgentParcelSummary,
} from './agent-parcels.schemas.js';
import { AgentParcelsService } from './agent-parcels.service.js';
import { ParcelActionsService } from './parcel-actions.service.js';

@AgentOnly()
@Controller('agent/parcels')
export class AgentParcelsController {
  constructor(
    private readonly parcels: AgentParcelsService,
    private readonly actions: ParcelActionsService,
  ) {}

  @Get()
  @Returns(agentParcelPageSchema)
  listAgentParcels(
    @Query({ schema: agentParcelQuerySchema }) query: AgentParcelQuery,
  ): Promise<Page<AgentParcelSummary>> {
    return this.parcels.listParcels(query);
  }

  @Get(':parcelId')
  @Returns(agentParcelSchema)
  getAgentParcel(
    @CurrentUser() agent: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<AgentParcel> {
    return this.parcels.getParcel(agent.id, parcelId);
  }

  @Post(':parcelId/cancel')
  @ReturnsNothing()
  cancelParcelAsAgent(
    @CurrentUser() agent: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: agentCancellationFormSchema }) form: AgentCancellationForm,
  ): Promise<void> {
    return this.actions.cancelParcel(agent.id, parcelId, form);
  }

  @Post(':parcelId/handovers')
  @ReturnsNothing()
  completeHandover(
    @CurrentUser() agent: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: agentHandoverFormSchema }) form: AgentHandoverForm,
  ): Promise<void> {
    return this.actions.completeHandover(agent.id, parcelId, form);
  }

  @Post(':parcelId/unlock-code')
  @ReturnsNothing()
  unlockCode(
    @CurrentUser() agent: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: agentHandoverFormSchema }) form: AgentHandoverForm,
  ): Promise<void> {
    return this.actions.unlockCode(agent.id, parcelId, form);
  }
}
