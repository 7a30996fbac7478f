import { randomUUID } from 'node:crypto';

import { addSeconds } from 'date-fns';

import { ServerConfig } from '../src/config/server-config.js';
import { SecondFactorsRepository } from '../src/modules/back-office/second-factors.repository.js';
import { deriveTotp } from '../src/modules/back-office/totp.js';
import { UsersRepository } from '../src/modules/users/users.repository.js';
import type { LocalServer } from './start-local-server.js';

export const TEST_AGENT_EMAIL = 'ines@hayon.test';

/** Stands in for the test agent's authenticator app, and enrols it on first use. */
export async function printAuthenticatorCode({ app, clock, url }: LocalServer): Promise<void> {
  const agent = await app.get(UsersRepository).findUserByEmail(TEST_AGENT_EMAIL);
  if (!agent) {
    return;
  }
  const seed = await findOrCreateSeed(app.get(SecondFactorsRepository), agent.id);
  const totp = deriveTotp(app.get(ServerConfig).hmacSecret, seed);
  // The code of the next time step is already accepted, and stays valid for at least 60 seconds.
  const code = totp.generate({ timestamp: addSeconds(clock.now(), totp.period).getTime() });
  const codeUrl = `${url}/dev/authenticator-code?key=${totp.secret.base32}`;
  console.log(`Authenticator code of ${TEST_AGENT_EMAIL}: ${code} (later ones: ${codeUrl})`);
}

async function findOrCreateSeed(factors: SecondFactorsRepository, userId: string): Promise<string> {
  const factor = await factors.findFactor(userId);
  if (factor) {
    return factor.seed;
  }
  const seed = randomUUID();
  await factors.upsertFactor({ userId, seed, lastTimeStep: 0 });
  return seed;
}
