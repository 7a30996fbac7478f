import { Controller, Delete, Get, Query } from '@nestjs/common';

import { type Page, type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import {
  CurrentUser,
  IdParam,
  PublishesToCaller,
  Returns,
  ReturnsNothing,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { type SavedCard, savedCardPageSchema } from './cards.schemas.js';
import { CardsService } from './cards.service.js';

@Controller('me/cards')
export class CardsController {
  constructor(private readonly cards: CardsService) {}

  @Get()
  @Returns(savedCardPageSchema)
  listSavedCards(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<SavedCard>> {
    return this.cards.listCards(user.id, query);
  }

  @Delete(':cardId')
  @ReturnsNothing()
  @PublishesToCaller('card')
  removeSavedCard(@CurrentUser() user: UserRow, @IdParam('cardId') cardId: string): Promise<void> {
    return this.cards.removeCard(user.id, cardId);
  }
}
