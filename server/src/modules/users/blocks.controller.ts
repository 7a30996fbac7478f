import { Controller, Delete, Get, Put, Query } from '@nestjs/common';

import { type Page, type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import { CurrentUser, IdParam, Returns, ReturnsNothing } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { BlocksService } from './blocks.service.js';
import { type PublicUser, publicUserPageSchema } from './users.schemas.js';

@Controller('me/blocked-users')
export class BlocksController {
  constructor(private readonly blocks: BlocksService) {}

  @Get()
  @Returns(publicUserPageSchema)
  listBlockedUsers(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<PublicUser>> {
    return this.blocks.listBlockedUsers(user.id, query);
  }

  @Put(':userId')
  @ReturnsNothing()
  blockUser(@CurrentUser() user: UserRow, @IdParam('userId') userId: string): Promise<void> {
    return this.blocks.blockUser({ blockerId: user.id, blockedId: userId });
  }

  @Delete(':userId')
  @ReturnsNothing()
  unblockUser(@CurrentUser() user: UserRow, @IdParam('userId') userId: string): Promise<void> {
    return this.blocks.unblockUser({ blockerId: user.id, blockedId: userId });
  }
}
