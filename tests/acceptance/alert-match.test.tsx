import { screen, waitFor } from '@testing-library/react-native';

import { createParcelBetween, listPushUrls } from '../support/alerts';
import { createUser } from '../support/api';
import { saveAlert } from '../support/search-interactions';
import { launchApp } from '../support/test-phone';

it('pushes a Mâcon → Auxerre parcel to a 20 km Lyon → Paris alert, and the tap opens it', async () => {
  const driver = await createUser();
  const phone = launchApp(driver);
  await saveAlert('Lyon', 'Paris');
  await screen.findByText('20 km corridor');
  screen.unmount();

  await createParcelBetween(['Mâcon', 'Auxerre'], { title: 'Oak bookcase' });
  await waitFor(async () => expect(await listPushUrls(driver)).toHaveLength(1), {
    timeout: 60_000,
  });

  const [pushUrl] = await listPushUrls(driver);
  phone.push.tapPush(pushUrl!);
  phone.launchApp();
  expect(await screen.findByRole('button', { name: 'Offer to deliver' })).toBeOnTheScreen();
  expect(screen.getByText('Oak bookcase')).toBeOnTheScreen();
});
