import { ApiError } from '../../common/errors/api-error.js';

export function assertOtherUser(agentId: string, userId: string): void {
  if (agentId === userId) {
    throw new ApiError('agent_is_party', `Agent ${agentId} cannot act on their own account.`);
  }
}
