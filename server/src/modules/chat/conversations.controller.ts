import { Body, Controller, Get, Post, Query } from '@nestjs/common';

import { type Page, type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import { CurrentUser, IdParam, Returns } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type Conversation,
  type ConversationForm,
  conversationFormSchema,
  type ConversationPage,
  conversationPageSchema,
  conversationSchema,
  type Message,
  messagePageSchema,
} from './chat.schemas.js';
import { ConversationsService } from './conversations.service.js';

@Controller('conversations')
export class ConversationsController {
  constructor(private readonly conversations: ConversationsService) {}

  @Get()
  @Returns(conversationPageSchema)
  listConversations(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<ConversationPage> {
    return this.conversations.listConversations(user.id, query);
  }

  @Post()
  @Returns(conversationSchema)
  openConversation(
    @CurrentUser() user: UserRow,
    @Body({ schema: conversationFormSchema }) form: ConversationForm,
  ): Promise<Conversation> {
    return this.conversations.openConversation(user.id, form);
  }

  @Get(':conversationId')
  @Returns(conversationSchema)
  getConversation(
    @CurrentUser() user: UserRow,
    @IdParam('conversationId') conversationId: string,
  ): Promise<Conversation> {
    return this.conversations.getConversation(user.id, conversationId);
  }

  @Get(':conversationId/messages')
  @Returns(messagePageSchema)
  listMessages(
    @CurrentUser() user: UserRow,
    @IdParam('conversationId') conversationId: string,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Message>> {
    return this.conversations.listMessages(user.id, conversationId, query);
  }
}
