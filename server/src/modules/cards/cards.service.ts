import { Injectable } from '@nestjs/common';

import { toCalendarDate } from '../../common/calendar.js';
import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import type { SavedCardRow } from '../../database/schema/cards.js';
import {
  type CardRemovalRequest,
  type GatewayCard,
  PaymentGateway,
} from '../../integrations/payment/payment-gateway.js';
import { type JobQueue, JobsService } from '../jobs/jobs.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { CardsRepository } from './cards.repository.js';
import type { SavedCard } from './cards.schemas.js';

/** The cards that users chose to save at checkout. */
@Injectable()
export class CardsService {
  private readonly removals: JobQueue<CardRemovalRequest>;

  constructor(
    private readonly repository: CardsRepository,
    private readonly users: UsersRepository,
    private readonly database: Database,
    private readonly clock: Clock,
    gateway: PaymentGateway,
    jobs: JobsService,
  ) {
    this.removals = jobs.createQueue({
      name: 'remove_card_at_gateway',
      runner: 'payments',
      handleJob: (request) => gateway.removeCard(request),
    });
  }

  async listCards(userId: string, query: PageQuery): Promise<Page<SavedCard>> {
    const cards = await this.repository.listCards(userId, query);
    return toPage(cards, query, (card) => ({ ...card, isExpired: this.isExpired(card) }));
  }

  async getCardToken(userId: string, cardId: string): Promise<string> {
    const card = await this.repository.getCard(userId, cardId);
    if (this.isExpired(card)) {
      throw new ApiError('card_expired', `Card ${cardId} has expired.`);
    }
    return card.cardToken;
  }

  async saveCard(userId: string, card: GatewayCard): Promise<void> {
    if ((await this.users.lockUser(userId)).deletedAt) {
      return this.removeAtGateway(userId, [card]);
    }
    const duplicates = await this.repository.deleteDuplicates(userId, card);
    await this.repository.insertCard(userId, card);
    await this.removeAtGateway(
      userId,
      duplicates.filter(({ cardToken }) => cardToken !== card.cardToken),
    );
  }

  removeCard(userId: string, cardId: string): Promise<void> {
    return this.database.runInTransaction(async () =>
      this.removeAtGateway(userId, await this.repository.deleteCard(userId, cardId)),
    );
  }

  async removeAllCards(userId: string): Promise<void> {
    await this.removeAtGateway(userId, await this.repository.deleteCards(userId));
  }

  private removeAtGateway(payerRef: string, cards: GatewayCard[]): Promise<void> {
    return this.removals.enqueueJobs(cards.map(({ cardToken }) => ({ payerRef, cardToken })));
  }

  /** A card is valid until the end of its expiry month. */
  private isExpired({ expiryYear, expiryMonth }: SavedCardRow): boolean {
    const currentMonth = toCalendarDate(this.clock.now()).slice(0, 'YYYY-MM'.length);
    return `${expiryYear}-${String(expiryMonth).padStart(2, '0')}` < currentMonth;
  }
}
