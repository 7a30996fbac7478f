import { ServerConfig } from '../src/config/server-config.js';
import { SecondFactorsRepository } from '../src/modules/back-office/second-factors.repository.js';
import { deriveTotp } from '../src/modules/back-office/totp.js';
import { UsersRepository } from '../src/modules/users/users.repository.js';
import type { LocalServer } from './start-local-server.js';

/** Prints what the authenticator app of the agent with `email` shows, if they have enrolled one. */
export async function printAuthenticatorCode(server: LocalServer, email: string): Promise<void> {
  const user = await server.app.get(UsersRepository).findUserByEmail(email);
  const factor = user && (await server.app.get(SecondFactorsRepository).findFactor(user.id));
  if (factor) {
    const totp = deriveTotp(server.app.get(ServerConfig).hmacSecret, factor.seed);
    const code = totp.generate({ timestamp: server.clock.now().getTime() });
    const url = `${server.url}/dev/authenticator-code?key=${totp.secret.base32}`;
    console.log(`Authenticator code of ${email}: ${code} (later ones: ${url})`);
  }
}
