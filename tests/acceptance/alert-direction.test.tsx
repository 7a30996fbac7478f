import { screen, waitFor } from '@testing-library/react-native';

import { createParcelBetween, listPushUrls } from '../support/alerts';
import { createUser, resetServerClock } from '../support/api';
import { saveAlert } from '../support/search-interactions';
import { launchApp } from '../support/test-phone';

it('sends no push for a Paris → Lyon parcel to a Lyon → Paris alert', async () => {
  const driver = await createUser();
  launchApp(driver);
  await saveAlert('Lyon', 'Paris');
  await screen.findByText('20 km corridor');
  screen.unmount();

  await createParcelBetween(['Paris', 'Lyon']);
  // Setting the clock also runs the matching job.
  await resetServerClock();
  // The push for this later parcel shows that the alert is active and that matching has run.
  const { parcelId } = await createParcelBetween(['Lyon', 'Paris']);

  await waitFor(async () =>
    expect(await listPushUrls(driver)).toEqual([`hayon://parcels/${parcelId}`]),
  );
});
