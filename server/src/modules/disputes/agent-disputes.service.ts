import { Injectable } from '@nestjs/common';

import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import type { DisputeRow } from '../../database/schema/disputes.js';
import { AuditService } from '../audit/audit.service.js';
import type { Message } from '../chat/chat.schemas.js';
import { ConversationsService } from '../chat/conversations.service.js';
import { assertBooking } from '../parcels/parcel-access.js';
import { toParcelListing, toParcelSummary } from '../parcels/parcels.views.js';
import { getViewerRole } from '../parcels/rules/allowed-actions.js';
import { TicketThreadsService } from '../tickets/ticket-threads.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { toAccount } from '../users/users.views.js';
import type {
  AgentDispute,
  AgentDisputeQuery,
  AgentDisputeSummary,
  DisputeParty,
} from './agent-disputes.schemas.js';
import { DisputesRepository } from './disputes.repository.js';
import { ParcelRecordsService } from './parcel-records.service.js';

/** Disputes as agents see them. */
@Injectable()
export class AgentDisputesService {
  constructor(
    private readonly repository: DisputesRepository,
    private readonly records: ParcelRecordsService,
    private readonly conversations: ConversationsService,
    private readonly threads: TicketThreadsService,
    private readonly users: UsersRepository,
    private readonly audit: AuditService,
  ) {}

  async listDisputes(query: AgentDisputeQuery): Promise<Page<AgentDisputeSummary>> {
    const rows = await this.repository.listDisputes(query);
    return toPage(rows, query, (row) => ({ ...row, parcel: toParcelSummary(row.parcel) }));
  }

  async getDispute(agentId: string, parcelId: string): Promise<AgentDispute> {
    const { dispute, settlement, parcel } = await this.repository.getDispute(parcelId);
    assertBooking(parcel);
    return {
      ...dispute,
      ...(await this.records.getRecord(agentId, parcel)),
      settlement,
      parcel: toParcelListing(parcel),
      sender: await this.getParty(dispute, parcel.senderId),
      driver: await this.getParty(dispute, parcel.driverId),
      settledBy: settlement && (await this.users.getUser(settlement.agentId)),
      isCallerParty: getViewerRole(parcel, agentId) !== 'visitor',
    };
  }

  async listChatMessages(
    agentId: string,
    parcelId: string,
    query: PageQuery,
  ): Promise<Page<Message>> {
    const { parcel } = await this.repository.getDispute(parcelId);
    assertBooking(parcel);
    await this.audit.recordAction({ agentId, action: 'read_chat', reason: null, parcelId });
    return this.conversations.listMessagesForAgent(parcelId, parcel.driverId, query);
  }

  private async getParty(dispute: DisputeRow, userId: string): Promise<DisputeParty> {
    const ticketId = await this.repository.getTicketId(dispute.parcelId, userId);
    return {
      ...toAccount(await this.users.getUser(userId)),
      earlierDisputeCount: await this.repository.countEarlierDisputes(userId, dispute),
      ticketId,
      lastMessageId: await this.threads.findLastMessageId(ticketId),
    };
  }
}
