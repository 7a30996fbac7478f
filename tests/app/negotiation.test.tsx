import { screen } from '@testing-library/react-native';

import * as api from '@api/sdk.gen';
import { createFormatters } from '@/lib/formatters';
import {
  cancelParcel,
  createBookedParcel,
  createOfferedParcel,
  createPickedUpParcel,
  createPublishedParcel,
  createUser,
  getOwnOffer,
  getShipment,
  sendOffer,
  type TestParcel,
  type TestUser,
} from '../support/api';
import { openConversation } from '../support/chat';
import {
  chooseMenuAction,
  openParcelsView,
  openTab,
  pressControl,
  typeText,
} from '../support/interactions';
import { dropNextReply } from '../support/phone-network';
import { proposePrice, proposeSchedule, PURCHASE_FORM } from '../support/proposals';
import { openShipment } from '../support/shipment-interactions';
import { launchApp, launchAppAt } from '../support/test-phone';

const { formatDate } = createFormatters('en');

function chooseDay(date: string) {
  return pressControl(formatDate(date, 'weekday'), 'radio');
}

async function openChat(user: TestUser, parcel: { driver: TestUser; parcelId: string }) {
  launchAppAt(user, `hayon://conversations/${await openConversation(parcel)}`);
}

async function openOfferSheet(driver: TestUser, { parcelId }: TestParcel) {
  launchAppAt(driver, `hayon://parcels/${parcelId}`);
  await pressControl('Offer to deliver');
}

describe('the offer sheet', () => {
  it('offers a later delivery', async () => {
    const parcel = await createPublishedParcel({ form: PURCHASE_FORM });
    const driver = await createUser();
    await openOfferSheet(driver, parcel);

    await pressControl('Change the delivery');
    await chooseDay('2027-03-16');
    await pressControl('Send offer');

    await screen.findByText('Offer sent');
    expect((await getOwnOffer(driver, parcel))?.deliveryDate).toBe('2027-03-16');
  });

  it("keeps the day of the driver's previous offer", async () => {
    const [parcel, driver] = [await createPublishedParcel(), await createUser()];
    const { id: offerId } = await sendOffer(driver, parcel, { pickupDate: parcel.form.windowEnd });
    await api.declineOffer({ client: parcel.sender.client, path: { offerId } });
    await openOfferSheet(driver, parcel);

    await pressControl('Send offer');

    await screen.findByText('Offer sent');
    expect(await getOwnOffer(driver, parcel)).toMatchObject({
      status: 'pending',
      pickupDate: parcel.form.windowEnd,
    });
  });

  describe('after the sender has changed the weight', () => {
    async function sendStaleOffer() {
      const [parcel, driver] = [await createPublishedParcel(), await createUser()];
      const { sender, path, form } = parcel;
      await openOfferSheet(driver, parcel);
      await typeText('Your price', '72');
      await api.editParcel({ client: sender.client, path, body: { ...form, weightKg: 300 } });
      await pressControl('Send offer');
      await screen.findByLabelText(/Weight.*38\skg.*300\skg/);
      return { driver, parcel };
    }

    it('shows the change and sends nothing', async () => {
      const { driver, parcel } = await sendStaleOffer();

      expect(await getOwnOffer(driver, parcel)).toBeNull();
    });

    it('sends the typed price at the second tap', async () => {
      const { driver, parcel } = await sendStaleOffer();

      await pressControl('Send offer');

      await screen.findByText('Offer sent');
      expect((await getOwnOffer(driver, parcel))?.priceCents).toBe(7200);
    });
  });
});

describe('a price proposal in the chat', () => {
  it('is made by the sender', async () => {
    const parcel = await createOfferedParcel();
    await openChat(parcel.sender, parcel);

    await pressControl('Propose a price');
    await typeText('Your price', '48,50');
    await pressControl('Send proposal');

    expect(await screen.findByText(/^Until Karim B. answers/)).toBeOnTheScreen();
    expect(screen.getByText(/^48.50\s€$/)).toBeOnTheScreen();
  });

  it('is unread until the driver has opened the conversation', async () => {
    const parcel = await createOfferedParcel();
    await proposePrice(parcel);
    launchApp(parcel.driver);
    await screen.findByLabelText('Messages, 1 unread');

    await openTab('Messages');
    await pressControl(/Camille R\./);
    await screen.findByText('Another price');
    await pressControl('Back');

    expect(await screen.findByLabelText('Messages')).toBeOnTheScreen();
  });

  it('is answered with another price', async () => {
    const parcel = await createOfferedParcel();
    await proposePrice(parcel);
    await openChat(parcel.driver, parcel);

    await pressControl('Another price');
    await typeText('Your price', '55');
    await pressControl('Save changes');

    await screen.findByText('Declined');
    expect((await getOwnOffer(parcel.driver, parcel))?.priceCents).toBe(5500);
  });

  it("lapses when the sender accepts the driver's price", async () => {
    const parcel = await createOfferedParcel();
    await proposePrice(parcel);
    await openChat(parcel.driver, parcel);
    await screen.findByText('Another price');

    await api.acceptOffer({ client: parcel.sender.client, path: { offerId: parcel.offerId } });

    await screen.findByText('Lapsed');
    expect(screen.queryByText('Another price')).toBeNull();
  });
});

it('shows the sender a price that changed during the confirmation', async () => {
  const parcel = await createOfferedParcel();
  await sendOffer(await createUser(), parcel);
  await openShipment(parcel);
  await pressControl('Accept the offer from Karim B.');
  const body = { priceCents: 9000, pickupDate: parcel.form.windowStart };
  await api.updateOffer({ client: parcel.driver.client, path: { offerId: parcel.offerId }, body });

  await pressControl('Accept and go to checkout');

  expect(await screen.findByLabelText(/Price.*60\s€.*90\s€/)).toBeOnTheScreen();
});

describe('a new date', () => {
  it('states what it does to free cancellation before it is accepted', async () => {
    const parcel = await createBookedParcel();
    await proposeSchedule(parcel.driver, parcel.parcelId, { pickupDate: '2027-03-09' });

    await openShipment(parcel);

    expect(await screen.findByText(/the driver keeps 20\s% if you cancel/)).toBeOnTheScreen();
  });

  it('is called another time when it keeps the day', async () => {
    const parcel = await createBookedParcel();
    await proposeSchedule(parcel.driver, parcel.parcelId, {
      pickupDate: parcel.form.windowStart,
      pickupSlot: 'afternoon',
    });

    await openShipment(parcel);

    expect(await screen.findByText('Karim B. asks for another time')).toBeOnTheScreen();
  });

  it('is accepted in the chat although the reply is lost', async () => {
    const parcel = await createBookedParcel();
    await proposeSchedule(parcel.sender, parcel.parcelId);
    await openChat(parcel.driver, parcel);
    dropNextReply(/^POST .*answer$/);

    await pressControl('Accept the new date');

    expect(await screen.findByText('New date agreed')).toBeOnTheScreen();
  });

  it("is flagged in the driver's agenda, which stays first", async () => {
    const parcel = await createBookedParcel();
    await proposeSchedule(parcel.sender, parcel.parcelId);
    launchApp(parcel.driver);

    await openParcelsView('My deliveries');

    await screen.findByText('Coming days');
    const texts = screen.getAllByText(/^(Coming days|Needs attention|Proposal to answer)/);
    expect(texts.map(({ props }) => props.children)).toEqual([
      'Coming days',
      'Proposal to answer',
      'Needs attention · 1',
      'Proposal to answer',
    ]);
  });

  it('is suggested before a cancellation for timing', async () => {
    await openShipment(await createBookedParcel());
    await chooseMenuAction('Cancel shipment');

    await pressControl('The date no longer works', 'radio');

    expect(await screen.findByText('Would another day work?')).toBeOnTheScreen();
  });

  it('concerns only the delivery after the pickup', async () => {
    const parcel = await createPickedUpParcel();
    await openShipment(parcel);

    await pressControl('Propose a new date');
    await chooseDay('2027-03-13');
    await pressControl('Send proposal');

    expect(await screen.findByText('Only the delivery moves')).toBeOnTheScreen();
  });
});

it('publishes again in one tap after the driver cancels, although the reply is lost', async () => {
  const parcel = await createBookedParcel();
  await cancelParcel(parcel.driver, parcel);
  await openShipment(parcel);
  dropNextReply(/^POST .*republish$/);

  await pressControl('Publish again');

  await screen.findByText('Waiting for offers');
  expect((await getShipment(parcel)).copyParcelId).not.toBeNull();
});

it('tells a remote buyer who hands the item over', async () => {
  await openShipment(await createBookedParcel({ form: PURCHASE_FORM }));

  await screen.findByText(/^Paul hands it over, only to the driver/);
  expect(screen.queryByText(/^Hand the item over/)).toBeNull();
});
