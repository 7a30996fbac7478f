import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { type Page, toPage } from '../../common/pagination.js';
import { AuditRepository, type NewAuditEntry, type ParcelEntry } from './audit.repository.js';
import type { AuditEntry, AuditQuery } from './audit.schemas.js';

/** `agentId` and `reason` may be null, but a caller cannot forget them. */
type AgentAction = Omit<NewAuditEntry, 'id' | 'createdAt'> &
  Required<Pick<NewAuditEntry, 'agentId' | 'reason'>>;

@Injectable()
export class AuditService {
  constructor(
    private readonly repository: AuditRepository,
    private readonly clock: Clock,
  ) {}

  /** Call this in the action's transaction, so that neither is stored without the other. */
  recordAction(action: AgentAction): Promise<void> {
    return this.repository.insertEntry({ ...action, createdAt: this.clock.now() });
  }

  /** Whether the same agent has already done exactly this, so that the request is a repeat. */
  isRecorded(entry: ParcelEntry): Promise<boolean> {
    return this.repository.hasParcelEntry(entry);
  }

  async listEntries(agentId: string, query: AuditQuery): Promise<Page<AuditEntry>> {
    return toPage(await this.repository.listEntries(agentId, query), query, (entry) => entry);
  }
}
