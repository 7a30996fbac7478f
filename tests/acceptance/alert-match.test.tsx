import { screen, waitFor } from '@testing-library/react-native';

import { createParcelBetween, listPushUrls } from '../support/alerts';
import { createUser } from '../support/api';
import { saveAlert } from '../support/search-interactions';
import { launchApp } from '../support/test-phone';

async function receiveAlertPush() {
  const driver = await createUser();
  const phone = launchApp(driver);
  await saveAlert('Lyon', 'Paris');
  await screen.findByText('20 km corridor');
  screen.unmount();

  const { parcelId } = await createParcelBetween(['Mâcon', 'Auxerre'], { title: 'Oak bookcase' });
  await waitFor(async () => expect(await listPushUrls(driver)).toHaveLength(1), {
    timeout: 60_000,
  });

  const [pushUrl] = await listPushUrls(driver);
  return { phone, parcelId, pushUrl: pushUrl! };
}

it('pushes a Mâcon → Auxerre parcel to a 20 km Lyon → Paris alert', async () => {
  const { parcelId, pushUrl } = await receiveAlertPush();
  expect(pushUrl).toContain(`parcels/${parcelId}`);
});

it('opens Parcel detail from the push of an alert', async () => {
  const { phone, pushUrl } = await receiveAlertPush();
  phone.push.tapPush(pushUrl);
  phone.launchApp();
  expect(await screen.findByRole('button', { name: 'Offer to deliver' })).toBeOnTheScreen();
  expect(screen.getByText('Oak bookcase')).toBeOnTheScreen();
});
