import { Controller, Delete, Get, Query } from '@nestjs/common';

import {
  AllowsDeletedUser,
  CurrentUser,
  Returns,
  ReturnsNothing,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type DeletionPreview,
  deletionPreviewSchema,
  type DeletionQuery,
  deletionQuerySchema,
} from './account-deletion.schemas.js';
import { AccountDeletionService } from './account-deletion.service.js';

@Controller('me')
export class AccountDeletionController {
  constructor(private readonly deletion: AccountDeletionService) {}

  @Get('deletion')
  @Returns(deletionPreviewSchema)
  getDeletionPreview(@CurrentUser() user: UserRow): Promise<DeletionPreview> {
    return this.deletion.getPreview(user);
  }

  @Delete()
  @AllowsDeletedUser()
  @ReturnsNothing()
  deleteAccount(
    @CurrentUser() user: UserRow,
    @Query({ schema: deletionQuerySchema }) query: DeletionQuery,
  ): Promise<void> {
    return this.deletion.deleteAccount(user.id, query.forfeitedCents);
  }
}
