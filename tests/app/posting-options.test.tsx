import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { listSavedAddresses, saveAddress } from '@api/sdk.gen';
import type { StopForm } from '@api/types.gen';
import { launchAccountRow } from '../support/account-interactions';
import {
  cancelParcel,
  createCompletedParcel,
  createPublishedParcel,
  createUser,
  PLACE_IDS,
  type TestUser,
} from '../support/api';
import {
  openParcelsView,
  pickPlace,
  pressControl,
  setSwitch,
  typeText,
} from '../support/interactions';
import {
  advanceToPriceStep,
  fillItemStep,
  getPublishedShipment,
  launchWizard,
  pickAddresses,
} from '../support/posting-interactions';
import { openShipment } from '../support/shipment-interactions';
import { launchApp } from '../support/test-phone';
import { moveMap } from '../support/TestMapView';

let sender: TestUser;

beforeEach(async () => {
  sender = await createUser();
});

async function publishFromAddresses() {
  await advanceToPriceStep();
  await pressControl('Publish');
  return getPublishedShipment(sender);
}

describe('several items', () => {
  beforeEach(async () => {
    await launchWizard(sender);
    await pressControl('Table');
    await pressControl('Chair');
    await pressControl('One more: Chair');
  });

  it('name the parcel, with a typed name too', async () => {
    await pressControl('Add another item');
    await typeText('Name', 'Bench');
    expect(await screen.findByDisplayValue('Table, 2 chairs and bench')).toBeOnTheScreen();
  });

  it('are published with their quantities', async () => {
    await pressControl('Next');
    await pickAddresses();
    expect((await publishFromAddresses()).items).toMatchObject([
      { name: 'Table', preset: 'table', quantity: 1 },
      { name: 'Chair', preset: 'chair', quantity: 2 },
    ]);
  });

  it('open the fields of the remaining line when the other is removed', async () => {
    await pressControl('Remove: Table');
    expect(await screen.findByLabelText('Weight')).toHaveDisplayValue('5');
  });

  it('show an error when they weigh over 500 kg together', async () => {
    await pressControl(/^45 × 50 × 90/);
    await typeText('Weight', '240');
    expect(await screen.findByText(/can weigh 500 kg at most/)).toBeOnTheScreen();
  });
});

describe('door hours', () => {
  beforeEach(async () => {
    await launchWizard(sender);
    await fillItemStep();
    await pickAddresses();
    await pressControl('Next');
    await pressControl('Pickup hours: Any time');
  });

  it('are published for their own door', async () => {
    await pressControl('Saturday, Morning', 'checkbox');
    await pressControl('Done');
    await pressControl('Next');
    await pressControl('Publish');
    expect(await getPublishedShipment(sender)).toMatchObject({
      pickup: { hours: [{ weekday: 6, slots: ['morning'] }] },
      drop: { hours: [] },
    });
  });

  it('show an error when they leave no day of the window', async () => {
    await pressControl('Friday, Morning', 'checkbox');
    await pressControl('Done');
    await setSwitch('Urgent', true);
    await pressControl('Next');
    expect(await screen.findByText(/^Nobody is there on your dates/)).toBeOnTheScreen();
  });
});

describe('a pin', () => {
  async function movePinNearCluny(latitude: number) {
    await launchWizard(sender);
    await fillItemStep();
    await pickPlace('Pickup', 'Cluny');
    await typeText('Number and street', 'Les Granges');
    await pressControl('Show the exact spot on a map');
    await screen.findByText('Where is the door?');
    moveMap({ center: { latitude, longitude: 4.6512 }, zoom: 17 });
  }

  it('is published as the position of its stop', async () => {
    await movePinNearCluny(46.4567);
    await pressControl('Use this spot');
    await pickPlace('Drop-off', '7 Rue de Paris, Auxerre');
    const { pickup } = await publishFromAddresses();
    expect(pickup).toMatchObject({ latitude: 46.4567, longitude: 4.6512, isApproximate: false });
  });

  it('cannot be confirmed over 30 km away', async () => {
    await movePinNearCluny(46.9);
    await screen.findByText(/^Keep the pin within 30 km of Cluny/);
    expect(screen.getByRole('button', { name: 'Use this spot' })).toBeDisabled();
  });
});

it('says under its field that a place has no road', async () => {
  await launchWizard(sender);
  await fillItemStep();
  await pickPlace('Pickup', '14 Rue Carnot, Mâcon');
  await pickPlace('Drop-off', 'Sauzon');
  expect(await screen.findByText(/^No road leads to this island/)).toBeOnTheScreen();
});

it('shows the estimate as soon as both towns are known', async () => {
  await launchWizard(sender);
  await fillItemStep();
  await pickAddresses();
  expect(await screen.findByText(/^Estimate: \d+–\d+\s€\.$/)).toBeOnTheScreen();
});

describe('a saved address', () => {
  const SHOP: StopForm = {
    placeId: PLACE_IDS.macon,
    addressLine: '3 rue Sigorgne',
    floor: 1,
    contactName: 'Odile',
    hours: [{ weekday: 6, slots: ['morning'] }],
  };

  function saveShop() {
    const path = { addressId: randomUUID() };
    return saveAddress({ client: sender.client, path, body: { name: 'Shop', stop: SHOP } });
  }

  async function listAddresses() {
    return (await listSavedAddresses({ client: sender.client })).data.items;
  }

  async function pickUpAtShop() {
    await saveShop();
    await launchWizard(sender);
    await fillItemStep();
    await pressControl('Pick up at Shop');
  }

  it('is created by a switch while posting', async () => {
    await launchWizard(sender);
    await fillItemStep();
    await pickPlace('Pickup', '14 Rue Carnot, Mâcon');
    await setSwitch('Save this address for next time', true);
    await pickPlace('Drop-off', '7 Rue de Paris, Auxerre');
    await publishFromAddresses();
    await waitFor(async () =>
      expect(await listAddresses()).toMatchObject([{ stop: { addressLine: '14 Rue Carnot' } }]),
    );
  });

  it('gives the parcel its floor, contact and hours', async () => {
    await pickUpAtShop();
    await pickPlace('Drop-off', '7 Rue de Paris, Auxerre');
    expect((await publishFromAddresses()).pickup).toMatchObject(SHOP);
  });

  it('publishes a parcel in nine taps from launch, plus the drop-off', async () => {
    const press = jest.spyOn(fireEvent, 'press');
    await pickUpAtShop();
    const tapCountBeforeDropOff = press.mock.calls.length;
    await pickPlace('Drop-off', '7 Rue de Paris, Auxerre');
    press.mockClear();
    await publishFromAddresses();
    expect(tapCountBeforeDropOff + press.mock.calls.length).toBe(9);
  });

  it('is added in Account', async () => {
    await launchAccountRow(sender, 'Saved addresses');
    await pressControl('Add an address');
    await pickPlace('Address', '14 Rue Carnot, Mâcon');
    await pressControl('Save');
    expect(await screen.findByRole('button', { name: '14 Rue Carnot' })).toBeOnTheScreen();
  });

  it('is deleted in Account', async () => {
    await saveShop();
    await launchAccountRow(sender, 'Saved addresses');
    await pressControl(/Shop/);
    await pressControl('Delete this address');
    await pressControl('Delete');
    expect(await screen.findByText('Type it once')).toBeOnTheScreen();
  });
});

it('sends another parcel like a past one, to a new drop-off', async () => {
  await openShipment(await createCompletedParcel({ sender }));
  await pressControl('Send another like this');
  await pressControl('Next');
  await pickPlace('Drop-off', '14 Rue de Siam, Brest');
  expect(await publishFromAddresses()).toMatchObject({
    title: 'Two-seat sofa',
    pickup: { addressLine: '14 rue Carnot' },
    dropTown: 'Brest',
  });
});

it('links a cancelled shipment to the copy that was posted again', async () => {
  const parcel = await createPublishedParcel({ sender });
  await cancelParcel(sender, parcel);
  const phone = await openShipment(parcel);
  await pressControl('Post again');
  await pressControl('Next');
  await pressControl('Publish');
  await pressControl('See my shipments');
  phone.push.tapPush(`hayon://shipments/${parcel.parcelId}`);
  expect(await screen.findByRole('button', { name: 'See the new shipment' })).toBeOnTheScreen();
});

it('searches a long list of shipments', async () => {
  const titles = ['Oak table', 'Armchair', 'Bike', 'Fridge', 'Mirror', 'Piano'];
  await Promise.all(titles.map((title) => createPublishedParcel({ sender, form: { title } })));
  launchApp(sender);
  await openParcelsView('My shipments');
  await typeText('Title, town or reference', 'oak');
  expect(await screen.findByRole('button', { name: /^HY-\d+/ })).toHaveTextContent(/Oak table/);
});
