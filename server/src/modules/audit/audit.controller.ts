import { Controller, Get, Query } from '@nestjs/common';

import type { Page } from '../../common/pagination.js';
import { AgentOnly, CurrentUser, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type AuditEntry,
  auditEntryPageSchema,
  type AuditQuery,
  auditQuerySchema,
} from './audit.schemas.js';
import { AuditService } from './audit.service.js';

@AgentOnly()
@Controller('agent/audit-entries')
export class AuditController {
  constructor(private readonly audit: AuditService) {}

  @Get()
  @Returns(auditEntryPageSchema)
  listAuditEntries(
    @CurrentUser() agent: UserRow,
    @Query({ schema: auditQuerySchema }) query: AuditQuery,
  ): Promise<Page<AuditEntry>> {
    return this.audit.listEntries(agent.id, query);
  }
}
