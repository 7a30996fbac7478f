import { screen } from '@testing-library/react-native';

import { createUser } from '../support/api';
import { PHOTO_URI } from '../support/fake-camera';
import { addGalleryPhoto, pressControl } from '../support/interactions';
import { waitForStorageKey } from '../support/phone-storage';
import { openWizard } from '../support/posting-interactions';
import { launchApp } from '../support/test-phone';

it('keeps the readable photos, and says that one was unreadable', async () => {
  const phone = launchApp(await createUser());
  phone.camera.pickedPhotos = { uris: [PHOTO_URI, PHOTO_URI], unreadableCount: 1 };
  await openWizard();

  await addGalleryPhoto();

  await screen.findByText(/^We couldn't read one photo/);
  expect(screen.getAllByLabelText('Remove photo')).toHaveLength(2);
});

it('adds the photo that was taken while Android destroyed the app', async () => {
  const phone = launchApp(await createUser());
  phone.camera.takePhoto = () => new Promise(jest.fn());
  await openWizard();
  await pressControl('Add photo');
  await pressControl('Take a photo');
  await waitForStorageKey('photo-field-id');

  phone.camera.recoverableUris = [PHOTO_URI];
  phone.restartApp();
  await openWizard();

  expect(await screen.findByLabelText('Remove photo')).toBeOnTheScreen();
});
