import { fireEvent, screen } from '@testing-library/react-native';
import axios from 'axios';
import { Share } from 'react-native';

import { createBookedParcel } from '../support/api';
import { pressControl, chooseMenuAction } from '../support/interactions';
import { openShipment } from '../support/shipment-interactions';
import { createTrackingUrl } from '../support/tracking';

async function openTrackingSheet(parcel: Parameters<typeof openShipment>[0]) {
  await openShipment(parcel);
  await chooseMenuAction('Share tracking');
}

it("hands the drop-off contact's link to the system share sheet", async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const parcel = await createBookedParcel();
  await openTrackingSheet(parcel);
  const [, dropButton] = await screen.findAllByLabelText('Share link');
  fireEvent.press(dropButton!);
  await screen.findByText('Link on');
  const expectedUrl = await createTrackingUrl(parcel, 'drop');
  expect(shareSpy).toHaveBeenCalledWith({ message: expect.stringContaining(expectedUrl) });
});

it('ends a link that the sender turns off', async () => {
  const parcel = await createBookedParcel();
  const url = await createTrackingUrl(parcel);
  await openTrackingSheet(parcel);
  await pressControl('Turn off');
  await pressControl('Turn the link off');
  await screen.findByText('Link turned off');
  expect((await axios.get(url, { validateStatus: null })).status).toBe(410);
});
