import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { type Page, toPage } from '../../common/pagination.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { listDisputeReasons } from '../disputes/dispute-rules.js';
import { ParcelRecordsService } from '../disputes/parcel-records.service.js';
import { findLockError } from '../handover/code-lock.js';
import { HandoverRepository } from '../handover/handover.repository.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { toParcelListing, toParcelSummary } from '../parcels/parcels.views.js';
import { getViewerRole } from '../parcels/rules/allowed-actions.js';
import { UsersRepository } from '../users/users.repository.js';
import { toAccount } from '../users/users.views.js';
import { AgentParcelsRepository } from './agent-parcels.repository.js';
import type {
  AgentParcel,
  AgentParcelQuery,
  AgentParcelSummary,
  NextHandover,
} from './agent-parcels.schemas.js';
import { listAgentActions, NEXT_HANDOVER_BY_STATUS } from './agent-rules.js';
import { toAgreementEvent } from './agreement-events.js';
import { AgreementEventsRepository } from './agreement-events.repository.js';

/** Parcels as agents see them. */
@Injectable()
export class AgentParcelsService {
  constructor(
    private readonly repository: AgentParcelsRepository,
    private readonly parcels: ParcelsRepository,
    private readonly users: UsersRepository,
    private readonly agreements: AgreementEventsRepository,
    private readonly records: ParcelRecordsService,
    private readonly handovers: HandoverRepository,
    private readonly clock: Clock,
  ) {}

  async listParcels(query: AgentParcelQuery): Promise<Page<AgentParcelSummary>> {
    const rows = await this.repository.listParcels(query, toCalendarDate(this.clock.now()));
    return toPage(rows, query, (row) => ({ ...row, ...toParcelSummary(row) }));
  }

  async getParcel(agentId: string, parcelId: string): Promise<AgentParcel> {
    const parcel = await this.parcels.getParcel(parcelId);
    const sender = await this.users.getUser(parcel.senderId);
    const driver = parcel.driverId ? await this.users.getUser(parcel.driverId) : null;
    const nextHandover = await this.findNextHandover(parcel);
    const events = driver ? await this.agreements.listEvents(parcelId, driver.id) : [];
    const isCodeLocked = nextHandover?.isLocked ?? false;
    const isCallerParty = getViewerRole(parcel, agentId) !== 'visitor';
    return {
      ...parcel,
      ...toParcelListing(parcel),
      ...(await this.records.getRecord(agentId, parcel)),
      sender: toAccount(sender),
      driver: driver && toAccount(driver),
      isOverdue: await this.repository.isOverdue(parcelId, toCalendarDate(this.clock.now())),
      agreementEvents: events.map(toAgreementEvent),
      nextHandover,
      allowedActions: isCallerParty ? [] : listAgentActions(parcel.status, isCodeLocked),
      disputeReasons: listDisputeReasons(parcel.status),
      isCallerParty,
    };
  }

  async findNextHandover(parcel: ParcelRow): Promise<NextHandover | null> {
    const action = NEXT_HANDOVER_BY_STATUS[parcel.status];
    if (!action) {
      return null;
    }
    const lock = await this.handovers.getCodeLock(parcel.id, action);
    const isLocked = findLockError(lock, this.clock.now()) !== undefined;
    return { action, wrongEntryCount: lock.wrongEntryCount, isLocked };
  }
}
