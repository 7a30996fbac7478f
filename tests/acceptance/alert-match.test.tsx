import { screen, waitFor } from '@testing-library/react-native';

import { createAlert, listPushUrls } from '../support/alerts';
import { createPublishedParcel, createUser, type TestUser } from '../support/api';
import { saveAlert } from '../support/search-interactions';
import { launchApp, launchAppAt } from '../support/test-phone';

/** Publishes a parcel from Mâcon to Auxerre, and waits for its push to `driver`. */
async function publishMatch(driver: TestUser) {
  const { parcelId } = await createPublishedParcel({ form: { title: 'Oak bookcase' } });
  await waitFor(async () => expect(await listPushUrls(driver)).toHaveLength(1), {
    timeout: 60_000,
  });
  const [pushUrl] = await listPushUrls(driver);
  return { parcelId, pushUrl: pushUrl! };
}

it('pushes a Mâcon → Auxerre parcel to a 20 km Lyon → Paris alert', async () => {
  const driver = await createUser();
  launchApp(driver);
  await saveAlert('Lyon', 'Paris');
  await screen.findByText('20 km corridor');
  screen.unmount();

  const { parcelId, pushUrl } = await publishMatch(driver);

  expect(pushUrl).toBe(`hayon://parcels/${parcelId}`);
});

it('opens Parcel detail from the push of an alert', async () => {
  const driver = await createUser();
  await createAlert(driver, ['Lyon', 'Paris']);
  const { pushUrl } = await publishMatch(driver);

  launchAppAt(driver, pushUrl);

  expect(await screen.findByRole('button', { name: 'Offer to deliver' })).toBeOnTheScreen();
  expect(screen.getByText('Oak bookcase')).toBeOnTheScreen();
});
