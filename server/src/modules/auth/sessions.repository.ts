import { Injectable } from '@nestjs/common';
import { eq, type SQL, sql } from 'drizzle-orm';

import type { Session } from '../../common/route.decorators.js';
import { Database } from '../../database/database.js';
import { sessions } from '../../database/schema/auth.js';
import { users } from '../../database/schema/users.js';

/** Carries the id of each deleted session, so that the process holding its socket closes it. */
export const SESSION_ENDED_CHANNEL = 'session_ended';

@Injectable()
export class SessionsRepository {
  private readonly sessionQuery;

  constructor(private readonly database: Database) {
    // Every request runs this query, so it is built and planned once.
    this.sessionQuery = database.executor
      .select({ id: sessions.id, lastUsedAt: sessions.lastUsedAt, user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
      .prepare('find_session');
  }

  async insertSession(session: typeof sessions.$inferInsert): Promise<void> {
    await this.database.executor.insert(sessions).values(session);
  }

  async findSession(tokenHash: string): Promise<(Session & { lastUsedAt: Date }) | undefined> {
    const [session] = await this.sessionQuery.execute({ tokenHash });
    return session;
  }

  async setLastUsedAt(sessionId: string, lastUsedAt: Date): Promise<void> {
    await this.database.executor
      .update(sessions)
      .set({ lastUsedAt })
      .where(eq(sessions.id, sessionId));
  }

  deleteSession(sessionId: string): Promise<void> {
    return this.deleteSessions(eq(sessions.id, sessionId));
  }

  deleteUserSessions(userId: string): Promise<void> {
    return this.deleteSessions(eq(sessions.userId, userId));
  }

  private async deleteSessions(condition: SQL): Promise<void> {
    await this.database.executor.execute(sql`
      with ended as (delete from ${sessions} where ${condition} returning id)
      select pg_notify(${SESSION_ENDED_CHANNEL}, id::text) from ended`);
  }
}
