import type { Clock } from '../../common/clock.js';
import type { Database } from '../../database/database.js';
import { AuditRepository } from '../audit/audit.repository.js';
import { AuditService } from '../audit/audit.service.js';
import { UsersRepository } from '../users/users.repository.js';
import { AgentUsersRepository } from './agent-users.repository.js';

interface RoleChange {
  email: string;
  isAgent: boolean;
  /** The name that signs the agent's replies. */
  displayName?: string;
  reason?: string;
}

/** The account must exist, so that a mistyped address never receives the role. */
export function setAgentRole(
  database: Database,
  clock: Clock,
  { email, isAgent, displayName, reason }: RoleChange,
): Promise<void> {
  return database.runInTransaction(async () => {
    const user = await new AgentUsersRepository(database).findUserByEmail(email);
    if (!user) {
      throw new Error(`No account has the e-mail ${email}. Its owner must sign in once first.`);
    }
    if (isAgent && !displayName && !user.displayName) {
      throw new Error(`The account ${email} has no display name. Give one with --name.`);
    }
    await new UsersRepository(database).updateUser(user.id, { isAgent, displayName });
    await new AuditService(new AuditRepository(database), clock).recordAction({
      agentId: null,
      action: isAgent ? 'grant_agent' : 'revoke_agent',
      reason: reason ?? null,
      userId: user.id,
    });
  });
}
