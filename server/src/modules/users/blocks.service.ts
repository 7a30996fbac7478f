import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import { Listeners } from '../../common/listeners.js';
import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import { type Block, BlocksRepository } from './blocks.repository.js';
import { UsersRepository } from './users.repository.js';
import type { PublicUser } from './users.schemas.js';
import { toPublicUser } from './users.views.js';

@Injectable()
export class BlocksService {
  /** Emits each block that is added or removed. */
  readonly blockListeners = new Listeners<Block & { isBlocked: boolean }>();

  constructor(
    private readonly repository: BlocksRepository,
    private readonly users: UsersRepository,
    private readonly database: Database,
  ) {}

  async listBlockedUsers(blockerId: string, query: PageQuery): Promise<Page<PublicUser>> {
    const rows = await this.repository.listBlockedUsers(blockerId, query);
    return toPage(rows, query, (row) => toPublicUser(row.user));
  }

  async blockUser(block: Block): Promise<void> {
    const blockedUser = await this.users.getUser(block.blockedId);
    if (blockedUser.id === block.blockerId) {
      throw new ApiError('action_not_allowed', `userId ${block.blockedId} is the caller.`);
    }
    await this.database.runInTransaction(async () => {
      if (await this.repository.insertBlock(block)) {
        await this.blockListeners.emitEvent({ ...block, isBlocked: true });
      }
    });
  }

  unblockUser(block: Block): Promise<void> {
    return this.database.runInTransaction(async () => {
      if (await this.repository.deleteBlock(block)) {
        await this.blockListeners.emitEvent({ ...block, isBlocked: false });
      }
    });
  }
}
