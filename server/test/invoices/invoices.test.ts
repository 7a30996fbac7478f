import { describe, expect, it } from 'vitest';

import { InvoicesRepository } from '../../src/modules/invoices/invoices.repository.js';
import { createDisputedParcel, settleDispute } from '../support/disputes.js';
import { downloadPdfText, readPdfText } from '../support/documents.js';
import {
  createBookedParcel,
  createReservedParcel,
  payForParcel,
  type TestParcel,
} from '../support/parcels.js';
import { cancelParcel } from '../support/payments.js';
import { advanceClockTo, server, useTestServer } from '../support/test-server.js';
import { createUser } from '../support/users.js';

useTestServer();

const BILLING_DETAILS = {
  name: 'Atelier Roux',
  addressLine: '2 quai Lamartine',
  postcode: '71000',
  town: 'Mâcon',
};

/** Newest first. */
async function listInvoices({ sender, parcelId }: TestParcel) {
  return (await sender.get('/invoices').query({ parcelId }).expect(200)).body.items;
}

async function readLatestDocument(parcel: TestParcel) {
  return downloadPdfText(parcel.sender, `/invoices/${(await listInvoices(parcel))[0].id}`);
}

async function getSerialNumber(parcel: TestParcel) {
  return Number((await listInvoices(parcel))[0].number.replace('F-', ''));
}

describe('an invoice', () => {
  it('takes the VAT out of the service fee', async () => {
    expect(await readLatestDocument(await createBookedParcel())).toContain(
      'Total excl. VAT 7.50 € VAT 20 % 1.50 € Total incl. VAT 9.00 €',
    );
  });

  it('lists the price and the cover as collected for others', async () => {
    expect(await readLatestDocument(await createBookedParcel())).toMatch(
      /Collected for others.*driver 60\.00 €.*insurer 17\.00 € Total paid by card 86\.00 €/,
    );
  });

  it("is in the user's language", async () => {
    const parcel = await createBookedParcel({ sender: await createUser({ locale: 'fr' }) });
    expect(await readLatestDocument(parcel)).toContain('Total TTC 9,00 €');
  });

  it("has a professional's billing details", async () => {
    const sender = await createUser({ accountType: 'professional', companyId: '123456782' });
    await sender.put('/me/billing-details', { ...BILLING_DETAILS, vatNumber: 'fr 11 123 456 782' });

    expect(await readLatestDocument(await createBookedParcel({ sender }))).toMatch(
      /Atelier Roux.*2 quai Lamartine, 71000 Mâcon.*SIREN 123456782.*VAT no\. FR11123456782/,
    );
  });

  it('is attached to the booking e-mail', async () => {
    const parcel = await createBookedParcel();
    const [mail] = server.inbox.listMails(parcel.sender.email);

    expect(await readPdfText(mail!.attachments![0]!.content)).toBe(
      await readLatestDocument(parcel),
    );
  });

  it('stays the same after its customer changes their details', async () => {
    const parcel = await createBookedParcel();
    const issuedText = await readLatestDocument(parcel);

    await parcel.sender.put('/me/billing-details', BILLING_DETAILS).expect(204);

    expect(await readLatestDocument(parcel)).toBe(issuedText);
  });

  it.each(["update invoices set number = 'F-0'", 'delete from invoices'])(
    'is protected from "%s"',
    async (statement) => {
      await createBookedParcel();
      await expect(server.database.pool.query(statement)).rejects.toThrow('append-only');
    },
  );

  it('is not issued for a declined card', async () => {
    const parcel = await createReservedParcel();
    await payForParcel(parcel, 'decline').expect(200);

    expect(await listInvoices(parcel)).toEqual([]);
  });
});

describe('numbering', () => {
  it('is consecutive for simultaneous bookings', async () => {
    const lastNumber = await getSerialNumber(await createBookedParcel());
    const parcels = await Promise.all([1, 2, 3].map(() => createReservedParcel()));

    await Promise.all(parcels.map((parcel) => payForParcel(parcel)));

    expect(new Set(await Promise.all(parcels.map(getSerialNumber)))).toEqual(
      new Set([lastNumber + 1, lastNumber + 2, lastNumber + 3]),
    );
  });

  it('has no gap after a transaction that rolled back', async () => {
    const lastNumber = await getSerialNumber(await createBookedParcel());
    const failedBooking = server.database.runInTransaction(async () => {
      await server.app.get(InvoicesRepository).incrementCounter('invoice');
      throw new Error('Injected failure.');
    });
    await expect(failedBooking).rejects.toThrow('Injected failure.');

    expect(await getSerialNumber(await createBookedParcel())).toBe(lastNumber + 1);
  });
});

describe('a credit note', () => {
  const CREDITED_FEE = [
    { kind: 'credit_note', amountCents: -900 },
    { kind: 'invoice', amountCents: 900 },
  ];

  it('names the invoice that it cancels', async () => {
    const parcel = await createBookedParcel();
    const [{ number }] = await listInvoices(parcel);

    await cancelParcel(parcel.sender, parcel.parcelId);

    expect(await readLatestDocument(parcel)).toContain(`Cancels invoice ${number} of 08/03/2027`);
  });

  it('cancels the whole fee after a late cancellation', async () => {
    const parcel = await createBookedParcel();
    await advanceClockTo(`${parcel.form.windowStart}T08:00:00+01:00`);

    await cancelParcel(parcel.sender, parcel.parcelId);

    expect(await listInvoices(parcel)).toMatchObject(CREDITED_FEE);
  });

  it('follows a dispute that ends in a refund', async () => {
    const parcel = await createDisputedParcel();
    await settleDispute(parcel, { outcome: 'refund' }).expect(200);

    expect(await listInvoices(parcel)).toMatchObject(CREDITED_FEE);
  });

  it('does not follow a split, which keeps the fee', async () => {
    const parcel = await createDisputedParcel();
    await settleDispute(parcel, { outcome: 'split', refundCents: 2000 }).expect(200);

    expect(await listInvoices(parcel)).toMatchObject([{ kind: 'invoice' }]);
  });
});

it('refuses a SIREN as a VAT number', async () => {
  const user = await createUser();
  const { body } = await user.put('/me/billing-details', {
    ...BILLING_DETAILS,
    vatNumber: '123456782',
  });

  expect(body.fieldErrors).toEqual([{ field: 'vatNumber', code: 'invalid_vat_number' }]);
});
