import { Injectable } from '@nestjs/common';

import { Database } from '../../database/database.js';
import type { UserRow } from '../../database/schema/users.js';
import { AuditRepository } from '../audit/audit.repository.js';
import { AuditService } from '../audit/audit.service.js';
import { SessionsRepository } from '../auth/sessions.repository.js';
import { UsersRepository } from '../users/users.repository.js';
import { SecondFactorsRepository } from './second-factors.repository.js';

export interface RoleChange {
  email: string;
  isAgent: boolean;
  /** The name that signs the agent's replies. */
  displayName?: string;
  reason?: string;
}

/** What only an operator can do to an agent's account. Commands call it, and no route does. */
@Injectable()
export class AgentRolesService {
  constructor(
    private readonly users: UsersRepository,
    private readonly secondFactors: SecondFactorsRepository,
    private readonly sessions: SessionsRepository,
    private readonly audit: AuditService,
    private readonly database: Database,
  ) {}

  setAgentRole({ email, isAgent, displayName, reason }: RoleChange): Promise<void> {
    return this.database.runInTransaction(async () => {
      const user = await this.getUserByEmail(email);
      if (isAgent && !displayName && !user.displayName) {
        throw new Error(`The account ${email} has no display name. Give one with --name.`);
      }
      await this.users.setAgentRole(user.id, { isAgent, displayName });
      await this.audit.recordAction({
        agentId: null,
        action: isAgent ? 'grant_agent' : 'revoke_agent',
        reason: reason ?? null,
        userId: user.id,
      });
    });
  }

  /** Also ends the agent's sessions, in case their lost phone holds one. */
  resetSecondFactor(email: string, reason: string | null): Promise<void> {
    return this.database.runInTransaction(async () => {
      const { id: userId } = await this.getUserByEmail(email);
      await this.users.lockUser(userId);
      await this.secondFactors.deleteFactor(userId);
      await this.sessions.deleteUserSessions(userId);
      await this.audit.recordAction({
        agentId: null,
        action: 'reset_second_factor',
        reason,
        userId,
      });
    });
  }

  /** The account must exist, so that a mistyped address never receives the role. */
  private async getUserByEmail(email: string): Promise<UserRow> {
    const user = await this.users.findUserByEmail(email);
    if (!user) {
      throw new Error(`No account has the e-mail ${email}. Its owner must sign in once first.`);
    }
    return user;
  }
}

export const AGENT_ROLES_PROVIDERS = [
  AgentRolesService,
  AuditRepository,
  AuditService,
  SecondFactorsRepository,
  SessionsRepository,
  UsersRepository,
];
