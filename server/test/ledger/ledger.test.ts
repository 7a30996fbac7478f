import { expect, it } from 'vitest';

import { LedgerService } from '../../src/modules/ledger/ledger.service.js';
import { createBookedParcel, createCompletedParcel } from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { runJobs, server, useTestServer } from '../support/test-server.js';

useTestServer();

async function listMovements(parcelId: string) {
  const { rows } = await server.database.pool.query({
    text: 'select source_account, target_account, amount_cents from ledger_entries where parcel_id = $1 order by sequence',
    values: [parcelId],
    rowMode: 'array',
  });
  return rows;
}

it('records each movement of a completed delivery', async () => {
  const { parcelId } = await createCompletedParcel();
  expect(await listMovements(parcelId)).toEqual([
    ['card', 'escrow', 8600],
    ['escrow', 'platform', 900],
    ['escrow', 'platform', 1700],
    ['escrow', 'wallet', 6000],
  ]);
});

it('records each movement of a late cancellation', async () => {
  const { sender, parcelId } = await createBookedParcel({ form: { windowStart: '2027-03-09' } });
  await cancelParcel(sender, parcelId);
  await runJobs();
  expect(await listMovements(parcelId)).toEqual([
    ['card', 'escrow', 8600],
    ['escrow', 'wallet', 1720],
    ['escrow', 'refunds_due', 6880],
    ['refunds_due', 'card', 6880],
  ]);
});

it.each(['update ledger_entries set amount_cents = 1', 'delete from ledger_entries'])(
  'refuses "%s"',
  async (statement) => {
    await createBookedParcel();
    await expect(server.database.pool.query(statement)).rejects.toThrow(/append-only/);
  },
);

it('refuses a negative amount', async () => {
  const recording = server.database.runInTransaction(() =>
    server.app.get(LedgerService).recordMovement({ kind: 'service_fee', amountCents: -1 }),
  );
  await expect(recording).rejects.toMatchObject({
    cause: { constraint: 'ledger_entries_positive_amount' },
  });
});

it('refuses a movement outside a transaction', async () => {
  const movement = { kind: 'service_fee', amountCents: 900 } as const;
  await expect(server.app.get(LedgerService).recordMovement(movement)).rejects.toThrow(
    /runInTransaction/,
  );
});
