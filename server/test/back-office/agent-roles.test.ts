import { describe, expect, it } from 'vitest';

import {
  AgentRolesService,
  type RoleChange,
} from '../../src/modules/back-office/agent-roles.service.js';
import { getAsAgent } from '../support/back-office.js';
import { server, useTestServer } from '../support/test-server.js';
import { createAgent } from '../support/tickets.js';
import { createUser } from '../support/users.js';

useTestServer();

describe('setAgentRole', () => {
  function changeRole(change: RoleChange) {
    return server.app.get(AgentRolesService).setAgentRole(change);
  }

  it('grants the role under the given name', async () => {
    const user = await createUser({ displayName: null });

    await changeRole({ email: user.email, isAgent: true, displayName: 'Inès L.' });

    expect((await user.get('/me')).body).toMatchObject({ isAgent: true, displayName: 'Inès L.' });
  });

  it('revokes the role from an open session', async () => {
    const agent = await createAgent();

    await changeRole({ email: agent.email, isAgent: false });

    expect((await agent.get('/agent/overview')).body.code).toBe('agent_only');
  });

  it('writes an audit entry without an agent', async () => {
    const user = await createUser();

    await changeRole({ email: user.email, isAgent: true, reason: 'Joined the team.' });

    expect((await getAsAgent('audit-entries', { userId: user.id })).items).toMatchObject([
      { action: 'grant_agent', agent: null, reason: 'Joined the team.' },
    ]);
  });

  it('refuses an e-mail that has no account', async () => {
    await expect(changeRole({ email: 'typo@example.com', isAgent: true })).rejects.toThrow(
      'No account has the e-mail typo@example.com',
    );
  });

  it('refuses an agent without a display name', async () => {
    const { email } = await createUser({ displayName: null });

    await expect(changeRole({ email, isAgent: true })).rejects.toThrow('has no display name');
  });
});
