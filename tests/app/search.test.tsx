import { focusManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { RefreshControl } from 'react-native';

import { client } from '@api/client.gen';
import { createCarDriver, createParcelBetween } from '../support/alerts';
import { createReservedParcel, createUser } from '../support/api';
import { openTab, pickPlace, pressControl, setSwitch } from '../support/interactions';
import { addStop, searchRoute } from '../support/search-interactions';
import { launchApp, TestPhone } from '../support/test-phone';

const BREST = { latitude: 48.39, longitude: -4.49 };

/** The crate needs no detour from Bordeaux to Toulouse, and the bench pays more. */
async function publishCrateAndBench() {
  const smallSize = { lengthCm: 40, widthCm: 30, heightCm: 20 };
  await createParcelBetween(['Bordeaux', 'Toulouse'], { title: 'Wine crate', ...smallSize });
  await createParcelBetween(['Agen', 'Toulouse'], {
    title: 'Garden bench',
    suggestedPriceCents: 7000,
  });
}

async function openFindList(permission: TestPhone['location']['permission'] = 'undetermined') {
  const phone = new TestPhone(await createUser());
  phone.location.permission = permission;
  phone.launchApp();
  await openTab('Parcels');
  return phone;
}

async function searchCrateAndBench() {
  await publishCrateAndBench();
  const phone = await openFindList();
  await searchRoute('Bordeaux', 'Toulouse');
  return phone;
}

async function searchNearLyon() {
  await createParcelBetween(['Villeurbanne', 'Grenoble'], { title: 'Pair of skis' });
  const phone = await openFindList('granted');
  await screen.findByText('Within 50 km · 1 parcel');
  return phone;
}

async function listTitles() {
  return (await screen.findAllByText(/^(Wine crate|Garden bench)$/)).map(
    ({ props }) => props.children,
  );
}

it('starts on all of France with no permission prompt', async () => {
  const phone = await openFindList();
  await screen.findByText(/^All of France · \d+/);
  expect(phone.location.permission).toBe('undetermined');
});

it('starts near the user when the location permission is already granted', async () => {
  await searchNearLyon();
  expect(await screen.findByText('Pair of skis')).toBeOnTheScreen();
});

it('searches around a typed town when the location permission is denied', async () => {
  await publishCrateAndBench();
  await openFindList('denied');
  await pressControl('Near me');
  await screen.findByText(/Type a town instead/);
  await pickPlace('Town', 'Agen');
  await pressControl('Show parcels');
  await screen.findByText(/^Within 50 km · /);
  expect(await listTitles()).toEqual(['Garden bench']);
});

it('sorts by detour until the user chooses price', async () => {
  await searchCrateAndBench();
  expect(await listTitles()).toEqual(['Wine crate', 'Garden bench']);
  await pressControl('By detour');
  await pressControl(/By price/, 'radio');
  expect(await listTitles()).toEqual(['Garden bench', 'Wine crate']);
});

it('filters by size', async () => {
  await searchCrateAndBench();
  await pressControl('Any size');
  await setSwitch('Size S', true);
  await pressControl('Apply');
  expect(await listTitles()).toEqual(['Wine crate']);
});

it('offers to clear a date filter that leaves nothing', async () => {
  await searchCrateAndBench();
  await pressControl('Any date');
  await pressControl('Today');
  await pressControl('Clear filters');
  expect(await listTitles()).toHaveLength(2);
});

it('finds nothing once the route is swapped', async () => {
  await searchCrateAndBench();
  await pressControl(/^Change the search/);
  await pressControl('Swap start and destination');
  await pressControl('Show parcels');
  await screen.findByText('Toulouse → Bordeaux');
  expect(await screen.findByText('No parcels here yet — save an alert.')).toBeOnTheScreen();
});

it('shows the last search on the map and in the list after an offline restart', async () => {
  const phone = await searchCrateAndBench();
  phone.restartOffline();
  expect(await screen.findByRole('button', { name: /^Wine crate, 60/ })).toBeOnTheScreen();
  await openTab('Parcels');
  expect(await listTitles()).toEqual(['Wine crate', 'Garden bench']);
});

it('states a detour in minutes and kilometres', async () => {
  await createParcelBetween(['Nérac', 'Montauban'], { title: 'Barrel' });
  await openFindList();
  await searchRoute('Langon', 'Montauban');
  await screen.findByText('Barrel');
  expect(screen.getByText(/^\+\d+\smin · \d+\skm$/)).toBeOnTheScreen();
});

it('finds the parcels along a stop', async () => {
  await createParcelBetween(['Tarbes', 'Saint-Gaudens'], { title: 'Sledge' });
  await openFindList();
  await searchRoute('Bordeaux', 'Toulouse');
  await pressControl(/^Change the search/);
  await addStop('Tarbes');
  await pressControl('Show parcels');
  expect(await screen.findByText('Sledge')).toBeOnTheScreen();
});

it('offers to change a route to an island', async () => {
  await publishCrateAndBench();
  await openFindList();
  await pressControl(/^Change the search/);
  await pickPlace('From', 'Bordeaux');
  await pickPlace('To', 'Groix');
  await pressControl('Show parcels');
  await pressControl('Change the route');
  await pickPlace('To', 'Toulouse');
  await pressControl('Show parcels');
  expect(await screen.findByText('Wine crate')).toBeOnTheScreen();
});

it('filters by what fits the vehicle', async () => {
  await createParcelBetween(['Dax', 'Bayonne'], { title: 'Stool' });
  await createParcelBetween(['Dax', 'Bayonne'], { title: 'Surfboard', lengthCm: 240 });
  launchApp(await createCarDriver());
  await openTab('Parcels');
  await searchRoute('Dax', 'Bayonne');
  await pressControl('Any size');
  await setSwitch('Fits my vehicle', true);
  await pressControl('Apply');
  await screen.findByText(/ · 1 parcel$/);
  expect(await screen.findByText(/^(Stool|Surfboard)$/)).toHaveTextContent('Stool');
});

it('marks a parcel that is held for another driver', async () => {
  await createReservedParcel();
  await openFindList();
  expect(await screen.findByText('Held for a driver')).toBeOnTheScreen();
});

it('says that cached results are old when the search answers 500', async () => {
  await searchCrateAndBench();
  await listTitles();
  const interceptorId = client.instance.interceptors.response.use((response) => {
    const failure = { ...response, status: 500, data: { code: 'internal_error' } };
    throw new AxiosError('Failed', AxiosError.ERR_BAD_RESPONSE, response.config, null, failure);
  });
  screen.UNSAFE_getByType(RefreshControl).props.onRefresh();
  const notice = await screen
    .findByText("We couldn't refresh this search.")
    .finally(() => client.instance.interceptors.response.eject(interceptorId));
  expect(notice).toBeOnTheScreen();
});

describe('Near me, after the device has moved to Brest', () => {
  async function moveToBrest() {
    const phone = await searchNearLyon();
    phone.location.position = BREST;
    return phone;
  }

  it('searches Brest when the app restarts', async () => {
    (await moveToBrest()).restartApp();
    expect(await screen.findByText('Within 50 km · 0 parcels')).toBeOnTheScreen();
  });

  it('searches Brest when the app returns to the foreground', async () => {
    await moveToBrest();
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    expect(await screen.findByText('Within 50 km · 0 parcels')).toBeOnTheScreen();
  });

  it('says that the cached results are around the last position while offline', async () => {
    (await moveToBrest()).restartOffline();
    expect(await screen.findByText('Near your last position')).toBeOnTheScreen();
  });
});
