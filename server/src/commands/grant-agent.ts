import { parseArgs } from 'node:util';

import { z } from 'zod';

import { emailSchema } from '../common/field-schemas.js';
import { reasonFormSchema } from '../modules/audit/audit.schemas.js';
import {
  AGENT_ROLES_PROVIDERS,
  AgentRolesService,
} from '../modules/back-office/agent-roles.service.js';
import { profileFormSchema } from '../modules/users/users.schemas.js';
import { runInCommandContext } from './command.module.js';
import { runCommand } from './run-command.js';

const USAGE = 'Usage: npm run agents:grant -- EMAIL [--name NAME] [--reason REASON] [--revoke]';

const argumentsSchema = z.object({
  email: emailSchema,
  name: profileFormSchema.shape.displayName.optional(),
  reason: reasonFormSchema.shape.reason.optional(),
  revoke: z.boolean().default(false),
});

function parseArguments(): z.output<typeof argumentsSchema> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { name: { type: 'string' }, reason: { type: 'string' }, revoke: { type: 'boolean' } },
  });
  const result = argumentsSchema.safeParse({ ...values, email: positionals.join(' ') });
  if (!result.success) {
    throw new Error(`${z.prettifyError(result.error)}\n${USAGE}`);
  }
  return result.data;
}

await runCommand(async () => {
  const { email, name: displayName, reason, revoke } = parseArguments();
  await runInCommandContext(AGENT_ROLES_PROVIDERS, (context) =>
    context.get(AgentRolesService).setAgentRole({ email, isAgent: !revoke, displayName, reason }),
  );
  console.log(revoke ? `${email} is no longer an agent.` : `${email} is now an agent.`);
});
