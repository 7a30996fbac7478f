import { describe, expect, it } from 'vitest';

import { type StopName, trackingLinks } from '../../src/database/schema/tracking.js';
import {
  createBookedParcel,
  createPickedUpParcel,
  createPublishedParcel,
  submitHandover,
  type TestBooking,
} from '../support/parcels.js';
import { rescheduleBooking } from '../support/proposals.js';
import { server, useTestServer } from '../support/test-server.js';
import { createTrackingLink } from '../support/tracking.js';
import { createClient, createUser, uploadPhoto } from '../support/users.js';

useTestServer();

function revokeTrackingLink({ sender, parcelId }: TestBooking, stopName: StopName = 'drop') {
  return sender.delete(`/parcels/${parcelId}/tracking-links/${stopName}`).expect(204);
}

/** Returns the page as a visitor with no account reads it: without styles and tags. */
async function readPageText(path: string, acceptedLanguages = 'en-GB') {
  const { text } = await createClient().get(path).set('Accept-Language', acceptedLanguages);
  return text.replace(/<(style|script)>.*<\/\1>|<[^>]*>/gs, '');
}

async function createParcelWithPhoto() {
  const sender = await createUser();
  return createBookedParcel({ sender, form: { photoIds: [await uploadPhoto(sender, 'parcel')] } });
}

it('tells the contact how many items to hand over', async () => {
  const items = [
    { name: 'Chair', lengthCm: 45, widthCm: 50, heightCm: 90, weightKg: 5, quantity: 4 },
  ];
  const path = await createTrackingLink(await createBookedParcel({ form: { items } }), 'pickup');
  expect(await readPageText(path)).toContain('4 items · 20\u00A0kg');
});

describe('the schedule on the page', () => {
  it('follows a new delivery day and slot', async () => {
    const parcel = await createBookedParcel();
    await rescheduleBooking(parcel, { pickupDate: '2027-03-20', deliverySlot: 'evening' });

    expect(await readPageText(await createTrackingLink(parcel))).toContain(
      'Saturday 20 March, 18:00–21:00',
    );
  });

  it('says that a missed pickup is overdue', async () => {
    const path = await createTrackingLink(await createBookedParcel(), 'pickup');
    server.clock.setTime(new Date('2027-03-13T00:00:00+01:00'));

    expect(await readPageText(path)).toContain('The pickup is overdue');
  });
});

describe('a tracking link', () => {
  it('stays the same when it is shared again', async () => {
    const parcel = await createBookedParcel();
    const [firstPath, secondPath] = await Promise.all([
      createTrackingLink(parcel),
      createTrackingLink(parcel),
    ]);
    expect(secondPath).toBe(firstPath);
  });

  it('is listed until it is revoked', async () => {
    const parcel = await createBookedParcel();
    const pickupPath = await createTrackingLink(parcel, 'pickup');
    await createTrackingLink(parcel, 'drop');
    await revokeTrackingLink(parcel, 'drop');
    const { body } = await parcel.sender.get(`/parcels/${parcel.parcelId}/tracking-links`);
    expect(body.items).toEqual([{ stopName: 'pickup', url: server.url + pickupPath }]);
  });

  it('stays revoked after a new one is created', async () => {
    const parcel = await createBookedParcel();
    const revokedPath = await createTrackingLink(parcel);
    await revokeTrackingLink(parcel);
    await createTrackingLink(parcel);
    expect(await readPageText(revokedPath)).toContain('This link has ended');
  });

  it('ends with the delivery', async () => {
    const parcel = await createPickedUpParcel();
    const path = await createTrackingLink(parcel);
    await submitHandover(parcel, 'delivery');
    expect((await createClient().get(path)).status).toBe(410);
  });

  it('cannot be created before booking', async () => {
    const { sender, parcelId } = await createPublishedParcel();
    const { body } = await sender.put(`/parcels/${parcelId}/tracking-links/drop`);
    expect(body.code).toBe('action_not_allowed');
  });

  it('is not stored in the database', async () => {
    const token = (await createTrackingLink(await createBookedParcel())).replace('/track/', '');
    const rows = await server.database.executor.select().from(trackingLinks);
    expect(JSON.stringify(rows)).not.toContain(token);
  });
});

describe('the tracking page', () => {
  it("shows the item, the driver's name and vehicle, and the date", async () => {
    const vehicle = { type: 'estate', maxLengthCm: 190, maxVolumeM3: 1.5, maxLoadKg: 350 } as const;
    const driver = await createUser({ displayName: 'Karim B.', vehicle });
    const text = await readPageText(await createTrackingLink(await createBookedParcel({ driver })));
    expect(text).toMatch(/Two-seat sofa.*Karim B\..*Estate car.*Planned for Friday,? 12 March/s);
  });

  it.each([
    ['pickup', 'pickup', 'delivery'],
    ['drop', 'delivery', 'pickup'],
  ] as const)('shows the %s contact only the %s code', async (stopName, ownCode, otherCode) => {
    const parcel = await createBookedParcel();
    const text = await readPageText(await createTrackingLink(parcel, stopName));
    expect(text).toContain(parcel.codes[ownCode]);
    expect(text).not.toContain(parcel.codes[otherCode]);
  });

  it('shows the time of the pickup in Paris', async () => {
    const text = await readPageText(await createTrackingLink(await createPickedUpParcel()));
    expect(text).toMatch(/Collected on Monday,? 8 March.*09:00/);
  });

  it('stops showing the pickup code after the pickup', async () => {
    const parcel = await createPickedUpParcel();
    const text = await readPageText(await createTrackingLink(parcel, 'pickup'));
    expect(text).toContain('Collected. Thank you!');
    expect(text).not.toContain(parcel.codes.pickup);
  });

  it('shows no address, phone number or price', async () => {
    const text = await readPageText(await createTrackingLink(await createBookedParcel()));
    expect(text).not.toMatch(/rue Carnot|rue de Paris|\+33|€/);
  });

  it.each([
    ['fr-FR,fr;q=0.9,en;q=0.8', '', 'Code de livraison'],
    ['de-DE', '', 'Delivery code'],
    ['fr-FR', '?lang=en', 'Delivery code'],
  ])('reads, for languages "%s" and query "%s", "%s"', async (languages, query, expectedText) => {
    const path = await createTrackingLink(await createBookedParcel());
    expect(await readPageText(path + query, languages)).toContain(expectedText);
  });

  it('forbids caching, indexing and referrers', async () => {
    const { headers } = await createClient().get(
      await createTrackingLink(await createBookedParcel()),
    );
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
      'x-robots-tag': 'noindex, nofollow',
    });
  });

  it('treats an unknown token as an ended link', async () => {
    expect(await readPageText('/track/unknown%00token')).toContain('This link has ended');
  });

  it("serves the item's photo without a session", async () => {
    const path = await createTrackingLink(await createParcelWithPhoto());
    expect((await createClient().get(`${path}/photo`)).type).toBe('image/jpeg');
  });

  it('stops serving the photo once the link is revoked', async () => {
    const parcel = await createParcelWithPhoto();
    const path = await createTrackingLink(parcel);
    await revokeTrackingLink(parcel);
    expect((await createClient().get(`${path}/photo`)).status).toBe(404);
  });
});
