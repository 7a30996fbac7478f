import { expect, it } from 'vitest';

import { getAsAgent } from '../support/back-office.js';
import { createBookedParcel, createCompletedParcel } from '../support/parcels.js';
import { server, useTestServer } from '../support/test-server.js';
import { createAgent } from '../support/tickets.js';
import { createUser, type TestUser } from '../support/users.js';

useTestServer();

async function findExportedRow(driver: TestUser, year = 2027) {
  const agent = await createAgent();
  const { text } = await agent
    .get('/agent/marketplace/driver-earnings')
    .query({ year })
    .expect(200);
  return text
    .split('\r\n')
    .map((line) => line.split(';'))
    .find(([userId]) => userId === driver.id);
}

it("sums a driver's earnings by quarter", async () => {
  const driver = await createUser();
  await createCompletedParcel({ driver });
  server.clock.setTime(new Date('2027-04-01T00:30:00+02:00'));
  await createCompletedParcel({ driver, form: { suggestedPriceCents: 4550 } });

  expect((await findExportedRow(driver))?.slice(4)).toEqual([
    '2',
    '60,00',
    '45,50',
    '0,00',
    '0,00',
    '105,50',
  ]);
});

it('leaves out the earnings of another year', async () => {
  const { driver } = await createCompletedParcel();

  expect(await findExportedRow(driver, 2026)).toBeUndefined();
});

it('leaves out money that is still in escrow', async () => {
  const { driver } = await createBookedParcel();

  expect(await findExportedRow(driver)).toBeUndefined();
});

it('keeps a name from becoming a formula', async () => {
  const driver = await createUser({ displayName: '=1+1' });
  await createCompletedParcel({ driver });

  expect((await findExportedRow(driver))?.[1]).toBe("'=1+1");
});

it('records each export in the audit log', async () => {
  await findExportedRow(await createUser(), 2025);

  expect((await getAsAgent('audit-entries')).items[0]).toMatchObject({
    action: 'export_earnings',
    details: { year: 2025 },
  });
});
