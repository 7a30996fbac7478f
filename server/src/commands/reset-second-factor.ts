import { parseArgs } from 'node:util';

import { emailSchema } from '../common/field-schemas.js';
import {
  AGENT_ROLES_PROVIDERS,
  AgentRolesService,
} from '../modules/back-office/agent-roles.service.js';
import { runInCommandContext } from './command.module.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { reason: { type: 'string' } },
  });
  const email = emailSchema.safeParse(positionals.join(' ')).data;
  if (!email) {
    throw new Error('Usage: npm run agents:reset-second-factor -- EMAIL [--reason REASON]');
  }
  await runInCommandContext(AGENT_ROLES_PROVIDERS, (context) =>
    context.get(AgentRolesService).resetSecondFactor(email, values.reason ?? null),
  );
  console.log(`${email} is signed out, and enrols an authenticator app at the next sign-in.`);
});
