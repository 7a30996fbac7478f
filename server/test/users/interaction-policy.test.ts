import { and, eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { users } from '../../src/database/schema/users.js';
import { canInteractWith } from '../../src/modules/users/interaction-conditions.js';
import { InteractionPolicyService } from '../../src/modules/users/interaction-policy.service.js';
import { postAsAgent } from '../support/back-office.js';
import { server, useTestServer } from '../support/test-server.js';
import { blockUser, createUser, type TestUser } from '../support/users.js';

useTestServer();

type Change = (user: TestUser, counterpart: TestUser) => unknown;

const CASES: [string, Change, string | null][] = [
  ['nothing', () => undefined, null],
  ['a block by the user', blockUser, 'user_blocked'],
  [
    'a block by the counterpart',
    (user, counterpart) => blockUser(counterpart, user),
    'user_blocked',
  ],
  [
    'a suspended counterpart',
    (_, { id }) => postAsAgent(`users/${id}/suspend`),
    'counterpart_suspended',
  ],
  ['a deleted counterpart', (_, counterpart) => counterpart.delete('/me'), 'user_deleted'],
];

describe.each(CASES)('after %s', (_, applyChange, expectedRestriction) => {
  async function createPair() {
    const [user, counterpart] = [await createUser(), await createUser()];
    await applyChange(user, counterpart);
    return { userId: user.id, counterpartId: counterpart.id };
  }

  it(`the function finds ${expectedRestriction}`, async () => {
    const { userId, counterpartId } = await createPair();
    const policy = server.app.get(InteractionPolicyService);

    expect(await policy.findRestriction(userId, counterpartId)).toBe(expectedRestriction);
  });

  it('the SQL predicate agrees with the function', async () => {
    const { userId, counterpartId } = await createPair();
    const isMatch = and(eq(users.id, counterpartId), canInteractWith(userId, users.id));

    expect(await server.database.executor.$count(users, isMatch)).toBe(expectedRestriction ? 0 : 1);
  });
});
