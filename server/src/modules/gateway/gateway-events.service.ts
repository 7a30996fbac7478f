import { Injectable, Logger } from '@nestjs/common';
import { addDays } from 'date-fns';

import { Clock } from '../../common/clock.js';
import { describeError } from '../../common/errors/describe-error.js';
import { Database } from '../../database/database.js';
import { type GatewayEvent, PaymentGateway } from '../../integrations/payment/payment-gateway.js';
import { ChargebacksService } from '../chargebacks/chargebacks.service.js';
import { JobsService } from '../jobs/jobs.service.js';
import { PayoutOutcomesService } from '../wallet/payout-outcomes.service.js';
import { VerificationService } from '../wallet/verification.service.js';
import { GatewayEventsRepository } from './gateway-events.repository.js';

/** Bounds a run, also against a gateway whose cursor does not advance. */
const MAX_PAGES_PER_RUN = 20;
const UNKNOWN_SUBJECT_TIMEOUT_DAYS = 7;

/** Reads the gateway's feed of later events, and wires each type to its handler. */
@Injectable()
export class GatewayEventsService {
  private readonly logger = new Logger(GatewayEventsService.name);

  constructor(
    private readonly repository: GatewayEventsRepository,
    private readonly gateway: PaymentGateway,
    private readonly verification: VerificationService,
    private readonly payouts: PayoutOutcomesService,
    private readonly chargebacks: ChargebacksService,
    private readonly database: Database,
    private readonly clock: Clock,
    jobs: JobsService,
  ) {
    jobs.createSchedule({
      name: 'process_gateway_events',
      cronPattern: '* * * * *',
      handleJob: () => this.processEvents(),
    });
  }

  /** A read or an event that fails is tried again at the next run, and delays no stored event. */
  async processEvents(): Promise<void> {
    await this.readFeed().catch((error: unknown) => {
      this.logger.error(`The gateway's feed could not be read: ${describeError(error)}`);
    });
    for (const eventId of await this.repository.listUnappliedIds()) {
      await this.applyStoredEvent(eventId).catch((error: unknown) => {
        this.logger.error(`Gateway event ${eventId} failed: ${describeError(error)}`);
      });
    }
  }

  private async readFeed(): Promise<void> {
    for (let pageCount = 0; pageCount < MAX_PAGES_PER_RUN; pageCount += 1) {
      const page = await this.gateway.listEvents({ cursor: await this.repository.findCursor() });
      if (page.events.length === 0) {
        return;
      }
      await this.repository.storePage(page, this.clock.now());
    }
  }

  private applyStoredEvent(eventId: string): Promise<void> {
    return this.database.runInTransaction(async () => {
      const { payload, receivedAt } = await this.repository.lockEvent(eventId);
      if (!payload) {
        return;
      }
      if (await this.applyEvent(payload)) {
        await this.repository.markApplied(eventId);
      } else if (addDays(receivedAt, UNKNOWN_SUBJECT_TIMEOUT_DAYS) <= this.clock.now()) {
        this.logger.error(`Discarded an event with an unknown subject: ${JSON.stringify(payload)}`);
        await this.repository.markApplied(eventId);
      }
    });
  }

  /** Returns false while the subject is unknown: an event can precede its operation's outcome. */
  private applyEvent(event: GatewayEvent): Promise<boolean> {
    switch (event.type) {
      case 'verification_changed':
        return this.verification.recordChange(event.beneficiaryRef, event.verification);
      case 'payout_returned':
        return this.payouts.recordReturn(event.payoutRef, event.reason);
      case 'chargeback':
        return this.chargebacks.recordChargeback(event);
      case 'chargeback_won':
        return this.chargebacks.recordWin(event);
    }
  }
}
