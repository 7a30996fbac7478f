import { Body, Controller, Get, Post, Query } from '@nestjs/common';

import { type Page, type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import {
  AgentOnly,
  CurrentUser,
  IdParam,
  Returns,
  ReturnsNothing,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { type Message, messagePageSchema } from '../chat/chat.schemas.js';
import {
  type AgentDispute,
  type AgentDisputeForm,
  agentDisputeFormSchema,
  agentDisputePageSchema,
  type AgentDisputeQuery,
  agentDisputeQuerySchema,
  agentDisputeSchema,
  type AgentDisputeSummary,
  type SettlementForm,
  settlementFormSchema,
  type SettlementPreview,
  settlementPreviewSchema,
  type SettlementQuery,
  settlementQuerySchema,
} from './agent-disputes.schemas.js';
import { AgentDisputesService } from './agent-disputes.service.js';
import { DisputeOpeningService } from './dispute-opening.service.js';
import { type Settlement, settlementSchema } from './disputes.schemas.js';
import { SettlementsService } from './settlements.service.js';

@AgentOnly()
@Controller('agent/disputes')
export class AgentDisputesController {
  constructor(
    private readonly agentDisputes: AgentDisputesService,
    private readonly opening: DisputeOpeningService,
    private readonly settlements: SettlementsService,
  ) {}

  @Get()
  @Returns(agentDisputePageSchema)
  listAgentDisputes(
    @Query({ schema: agentDisputeQuerySchema }) query: AgentDisputeQuery,
  ): Promise<Page<AgentDisputeSummary>> {
    return this.agentDisputes.listDisputes(query);
  }

  @Get(':parcelId')
  @Returns(agentDisputeSchema)
  getAgentDispute(
    @CurrentUser() agent: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<AgentDispute> {
    return this.agentDisputes.getDispute(agent.id, parcelId);
  }

  @Post(':parcelId')
  @ReturnsNothing()
  openDispute(
    @CurrentUser() agent: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: agentDisputeFormSchema }) form: AgentDisputeForm,
  ): Promise<void> {
    return this.opening.openAsAgent(agent.id, parcelId, form);
  }

  @Get(':parcelId/chat-messages')
  @Returns(messagePageSchema)
  listDisputeChatMessages(
    @CurrentUser() agent: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Message>> {
    return this.agentDisputes.listChatMessages(agent.id, parcelId, query);
  }

  @Get(':parcelId/settlement-preview')
  @Returns(settlementPreviewSchema)
  previewSettlement(
    @IdParam('parcelId') parcelId: string,
    @Query({ schema: settlementQuerySchema }) query: SettlementQuery,
  ): Promise<SettlementPreview> {
    return this.settlements.previewSettlement(parcelId, query);
  }

  @Post(':parcelId/settlement')
  @Returns(settlementSchema)
  settleDispute(
    @CurrentUser() agent: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: settlementFormSchema }) form: SettlementForm,
  ): Promise<Settlement> {
    return this.settlements.settleDispute(agent.id, parcelId, form);
  }
}
