import { Injectable } from '@nestjs/common';

import { ApiError } from '../../common/errors/api-error.js';
import { ImpartialityRepository } from './impartiality.repository.js';

/** Agents are users too. They cannot act on their own account, or on that of their counterpart. */
@Injectable()
export class ImpartialityService {
  constructor(private readonly repository: ImpartialityRepository) {}

  async isInvolvedWith(agentId: string, userId: string): Promise<boolean> {
    return agentId === userId || this.repository.hasSharedCase(agentId, userId);
  }

  async assertImpartial(agentId: string, userId: string): Promise<void> {
    if (await this.isInvolvedWith(agentId, userId)) {
      throw new ApiError(
        'agent_is_party',
        `Agent ${agentId} is user ${userId}, or shares a booking or a dispute with them.`,
      );
    }
  }
}
