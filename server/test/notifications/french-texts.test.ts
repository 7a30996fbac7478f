import { expect, it } from 'vitest';

import { createDeliveredParcel } from '../support/parcels.js';
import { advanceClock, server, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

it('uses no-break spaces around French punctuation, from the offer to the completion', async () => {
  const [sender, driver] = [await createUser({ locale: 'fr' }), await createUser({ locale: 'fr' })];
  await createDeliveredParcel({ sender, driver });
  await advanceClock({ hours: 36 });
  await advanceClock({ hours: 12 });

  const text = server.pushSender
    .listPushes()
    .map(({ title, body }) => `${title}\n${body}`)
    .join('\n');
  expect(text).toContain('«\u00A0Two-seat sofa\u00A0»');
  expect(text).not.toMatch(/« | [»?!:]/);
});
