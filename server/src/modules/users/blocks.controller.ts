import { Controller, Delete, Get, Put, Query } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import { type Page, type PageQuery, pageQuerySchema, toPage } from '../../common/pagination.js';
import { CurrentUser, IdParam, Returns, ReturnsNothing } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { BlocksRepository } from './blocks.repository.js';
import { UsersRepository } from './users.repository.js';
import { type PublicUser, publicUserPageSchema } from './users.schemas.js';
import { toPublicUser } from './users.views.js';

@Controller('me/blocked-users')
export class BlocksController {
  constructor(
    private readonly blocks: BlocksRepository,
    private readonly users: UsersRepository,
  ) {}

  @Get()
  @Returns(publicUserPageSchema)
  async listBlockedUsers(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<PublicUser>> {
    const rows = await this.blocks.listBlockedUsers(user.id, query);
    return toPage(rows, query, (row) => toPublicUser(row.user));
  }

  @Put(':userId')
  @ReturnsNothing()
  async blockUser(@CurrentUser() user: UserRow, @IdParam('userId') userId: string): Promise<void> {
    const blockedUser = await this.users.getUser(userId);
    if (blockedUser.id === user.id) {
      throw new ApiError('action_not_allowed', `userId ${userId} is the caller.`);
    }
    await this.blocks.insertBlock(user.id, blockedUser.id);
  }

  @Delete(':userId')
  @ReturnsNothing()
  unblockUser(@CurrentUser() user: UserRow, @IdParam('userId') userId: string): Promise<void> {
    return this.blocks.deleteBlock(user.id, userId);
  }
}
