import { TOTP } from 'otpauth';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { printAuthenticatorCode, TEST_AGENT_EMAIL } from '../../dev/test-authenticator.js';
import { runInCommandContext } from '../../src/commands/command.module.js';
import {
  AGENT_ROLES_PROVIDERS,
  AgentRolesService,
} from '../../src/modules/back-office/agent-roles.service.js';
import { UsersRepository } from '../../src/modules/users/users.repository.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';
import { createAgent, listAuditEntries } from '../support/tickets.js';
import { createUser, signInAgain, type TestUser, uploadPhoto } from '../support/users.js';

useTestServer();

async function getSecondFactor(agent: TestUser) {
  return (await agent.get('/agent/second-factor').expect(200)).body;
}

/** Sends the code that an authenticator app with `key` shows now. */
function enterCode(agent: TestUser, key: string) {
  const code = new TOTP({ secret: key }).generate({ timestamp: server.clock.now().getTime() });
  return agent.post('/agent/second-factor/verify', { code });
}

async function createEnrolledAgent() {
  const agent = await signInAgain(await createAgent());
  const key: string = (await getSecondFactor(agent)).enrolment.key;
  await enterCode(agent, key).expect(204);
  return { agent, key };
}

const OTHER_KEY = 'A'.repeat(32);

describe('an agent who has only entered the e-mailed code', () => {
  it("cannot use an agent's routes", async () => {
    const agent = await signInAgain(await createAgent());
    expect((await agent.get('/agent/overview')).body.code).toBe('second_factor_required');
  });

  it('cannot read private photos', async () => {
    const agent = await signInAgain(await createAgent());
    const photoId = await uploadPhoto(await createUser(), 'claim');
    expect((await agent.get(`/photos/${photoId}`)).status).toBe(404);
  });
});

describe('enrolment', () => {
  it("opens an agent's routes to the session", async () => {
    const { agent } = await createEnrolledAgent();
    expect((await agent.get('/agent/overview')).status).toBe(200);
  });

  it('is audited', async () => {
    const { agent } = await createEnrolledAgent();
    expect(await listAuditEntries(agent, { userId: agent.id })).toMatchObject([
      { action: 'enrol_second_factor' },
    ]);
  });

  it('is not offered to a later session', async () => {
    const { agent } = await createEnrolledAgent();
    expect(await getSecondFactor(await signInAgain(agent))).toEqual({
      isVerified: false,
      enrolment: null,
    });
  });

  it('invalidates the key that another session was shown', async () => {
    const otherSession = await signInAgain(await createAgent());
    const { enrolment } = await getSecondFactor(otherSession);
    const agent = await signInAgain(otherSession);
    await enterCode(agent, (await getSecondFactor(agent)).enrolment.key).expect(204);
    await advanceClock({ minutes: 1 });

    expect((await enterCode(otherSession, enrolment.key)).body.code).toBe('wrong_second_factor');
  });
});

describe('a later sign-in', () => {
  it('accepts the current code', async () => {
    const { agent, key } = await createEnrolledAgent();
    await advanceClock({ minutes: 1 });
    expect((await enterCode(await signInAgain(agent), key)).status).toBe(204);
  });

  it('refuses a code that was already used', async () => {
    const { agent, key } = await createEnrolledAgent();
    expect((await enterCode(await signInAgain(agent), key)).body.code).toBe('wrong_second_factor');
  });

  it('refuses the current code after 5 wrong ones on any session', async () => {
    const { agent, key } = await createEnrolledAgent();
    await advanceClock({ minutes: 1 });
    for (let index = 0; index < 5; index += 1) {
      await enterCode(await signInAgain(agent), OTHER_KEY).expect(422);
    }
    expect((await enterCode(await signInAgain(agent), key)).status).toBe(429);
  });
});

describe("the operator's reset", () => {
  async function createResetAgent() {
    const { agent } = await createEnrolledAgent();
    vi.stubEnv('DATABASE_URL', server.database.url);
    onTestFinished(() => void vi.unstubAllEnvs());
    await runInCommandContext(AGENT_ROLES_PROVIDERS, (context) =>
      context.get(AgentRolesService).resetSecondFactor(agent.email, 'Lost phone.'),
    );
    return agent;
  }

  it("ends the agent's sessions", async () => {
    expect((await (await createResetAgent()).get('/me')).status).toBe(401);
  });

  it('offers a new enrolment', async () => {
    const agent = await signInAgain(await createResetAgent());
    expect((await getSecondFactor(agent)).enrolment.uri).toMatch(/^otpauth:\/\/totp\/Hayon:/);
  });
});

it('accepts the code that the dev entry printed a minute ago for an unenrolled test agent', async () => {
  const agent = { ...(await createAgent()), email: TEST_AGENT_EMAIL };
  await server.app.get(UsersRepository).updateUser(agent.id, { email: agent.email });
  const log = vi.spyOn(console, 'log').mockReturnValue();
  await printAuthenticatorCode(server);
  const [, code] = /: (\d{6})/.exec(log.mock.lastCall![0])!;
  await advanceClock({ minutes: 1 });

  const session = await signInAgain(agent);
  expect((await session.post('/agent/second-factor/verify', { code })).status).toBe(204);
});
