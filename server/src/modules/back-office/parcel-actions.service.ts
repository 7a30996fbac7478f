import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import { assertExpected } from '../../common/preconditions.js';
import { Database } from '../../database/database.js';
import type { HandoverAction } from '../../database/schema/handovers.js';
import type { ParcelRow, ParcelStatus } from '../../database/schema/parcels.js';
import type { ParcelEntry } from '../audit/audit.repository.js';
import { AuditService } from '../audit/audit.service.js';
import { CancellationService } from '../cancellation/cancellation.service.js';
import { assertAgentIsNotParty } from '../disputes/agent-access.js';
import { HandoverRepository } from '../handover/handover.repository.js';
import { HandoverService } from '../handover/handover.service.js';
import { NotificationsService } from '../notifications/notifications.service.js';
import { assertBooking } from '../parcels/parcel-access.js';
import { ParcelCommandsService } from '../parcels/parcel-commands.service.js';
import { ParcelsRepository } from '../parcels/parcels.repository.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import type { AgentCancellationForm, AgentHandoverForm } from './agent-parcels.schemas.js';
import { AgentParcelsService } from './agent-parcels.service.js';
import { type AgentParcelAction, listAgentActions } from './agent-rules.js';
import { createUnlockNotification } from './back-office.notifications.js';

interface ActionRequest {
  agentId: string;
  parcelId: string;
  action: AgentParcelAction;
  reason: string;
  /** The handover that the agent saw, so that a resend cannot act on the following one. */
  handover?: HandoverAction;
  expectedStatus?: ParcelStatus;
}

/** What an agent can do to a parcel outside a dispute. */
@Injectable()
export class ParcelActionsService {
  constructor(
    private readonly agentParcels: AgentParcelsService,
    private readonly parcels: ParcelsRepository,
    private readonly parcelCommands: ParcelCommandsService,
    private readonly cancellation: CancellationService,
    private readonly handovers: HandoverService,
    private readonly codeLocks: HandoverRepository,
    private readonly notifications: NotificationsService,
    private readonly realtime: RealtimeService,
    private readonly audit: AuditService,
    private readonly database: Database,
  ) {}

  cancelParcel(agentId: string, parcelId: string, form: AgentCancellationForm): Promise<void> {
    return this.runAction({ ...form, agentId, parcelId, action: 'cancel_parcel' }, async () => {
      await this.parcelCommands.markTakenDown(parcelId);
      await this.cancellation.cancelWithFullRefund(parcelId, {
        actorRole: 'agent',
        actorId: agentId,
        reason: form.reason,
      });
    });
  }

  completeHandover(agentId: string, parcelId: string, form: AgentHandoverForm): Promise<void> {
    const { action: handover, reason } = form;
    const request = { agentId, parcelId, action: 'complete_handover', reason, handover } as const;
    return this.runAction(request, () =>
      this.handovers.completeHandover(parcelId, handover, {
        actorRole: 'agent',
        actorId: agentId,
        reason,
      }),
    );
  }

  unlockCode(agentId: string, parcelId: string, form: AgentHandoverForm): Promise<void> {
    const { action: handover, reason } = form;
    const request = { agentId, parcelId, action: 'unlock_code', reason, handover } as const;
    return this.runAction(request, async (parcel) => {
      assertBooking(parcel);
      await this.codeLocks.saveCodeLock({
        parcelId,
        action: handover,
        wrongEntryCount: 0,
        lockedUntil: null,
      });
      await this.realtime.publishChange({ resource: 'parcel', id: parcelId }, [parcel.driverId]);
      await this.notifications.sendNotifications([createUnlockNotification(parcel)]);
    });
  }

  /** Checks `request`, runs `operation` and writes the audit entry. A repeat does nothing. */
  private runAction(
    request: ActionRequest,
    operation: (parcel: ParcelRow) => Promise<void>,
  ): Promise<void> {
    const { handover, expectedStatus, ...subject } = request;
    const entry: ParcelEntry = { ...subject, details: handover ? { handover } : {} };
    return this.database.runInTransaction(async () => {
      const parcel = await this.parcels.lockParcel(request.parcelId);
      assertAgentIsNotParty(parcel, request.agentId);
      if (await this.isActionAllowed(parcel, request)) {
        assertExpected('status', expectedStatus, parcel.status);
        await operation(parcel);
        await this.audit.recordAction(entry);
      } else if (!(await this.audit.isRecorded(entry))) {
        throw new ApiError(
          'action_not_allowed',
          `Action ${request.action} does not apply to parcel ${parcel.id} in status ${parcel.status}.`,
        );
      }
    });
  }

  private async isActionAllowed(parcel: ParcelRow, request: ActionRequest): Promise<boolean> {
    const nextHandover = await this.agentParcels.findNextHandover(parcel);
    const allowedActions = listAgentActions(parcel.status, nextHandover?.isLocked ?? false);
    const isStale = request.handover !== undefined && request.handover !== nextHandover?.action;
    return !isStale && allowedActions.includes(request.action);
  }
}
