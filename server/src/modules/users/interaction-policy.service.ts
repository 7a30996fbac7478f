import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import type { ErrorCode } from '../../common/errors/error-codes.js';
import { BlocksRepository } from './blocks.repository.js';
import { findInteractionRestriction, type InteractionRestriction } from './interaction-policy.js';

@Injectable()
export class InteractionPolicyService {
  constructor(private readonly blocks: BlocksRepository) {}

  async findRestriction(
    userId: string,
    counterpartId: string,
  ): Promise<InteractionRestriction | null> {
    return findInteractionRestriction(await this.blocks.getRelationship(userId, counterpartId));
  }

  /** A counterpart's suspension is private, so it is refused with `unavailableCode`. */
  async assertCanInteract(
    userId: string,
    counterpartId: string,
    unavailableCode: ErrorCode,
  ): Promise<void> {
    const restriction = await this.findRestriction(userId, counterpartId);
    if (restriction) {
      throw new ApiError(
        restriction === 'counterpart_suspended' ? unavailableCode : restriction,
        `User ${userId} cannot interact with user ${counterpartId}.`,
      );
    }
  }
}
