import { screen } from '@testing-library/react-native';

import { createParcelBetween } from '../support/alerts';
import { createUser } from '../support/api';
import { openTab, pickPlace, pressControl, setSwitch } from '../support/interactions';
import { searchRoute } from '../support/search-interactions';
import { TestPhone } from '../support/test-phone';

// No other test file publishes in the south-west.
beforeAll(async () => {
  const smallSize = { lengthCm: 40, widthCm: 30, heightCm: 20 };
  await createParcelBetween(['Bordeaux', 'Toulouse'], {
    title: 'Wine crate',
    suggestedPriceCents: 2000,
    ...smallSize,
  });
  await createParcelBetween(['Agen', 'Toulouse'], {
    title: 'Garden bench',
    suggestedPriceCents: 7000,
  });
  await createParcelBetween(['Villeurbanne', 'Grenoble'], { title: 'Pair of skis' });
});

async function openFindList(permission: TestPhone['location']['permission'] = 'undetermined') {
  const phone = new TestPhone(await createUser());
  phone.location.permission = permission;
  phone.launchApp();
  await openTab('Parcels');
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
  await openFindList('granted');
  await screen.findByText(/^Within 50 km · /);
  expect(await screen.findByText('Pair of skis')).toBeOnTheScreen();
});

it('searches around a typed town when the location permission is denied', async () => {
  await openFindList('denied');
  await pressControl('Near me');
  await screen.findByText(/Type a town instead/);
  await pickPlace('Town', 'Agen');
  await pressControl('Show parcels');
  await screen.findByText(/^Within 50 km · /);
  expect(await listTitles()).toEqual(['Garden bench']);
});

it('sorts by detour until the user chooses price', async () => {
  await openFindList();
  await searchRoute('Bordeaux', 'Toulouse');
  expect(await listTitles()).toEqual(['Wine crate', 'Garden bench']);
  await pressControl('By detour');
  await pressControl(/By price/, 'radio');
  expect(await listTitles()).toEqual(['Garden bench', 'Wine crate']);
});

it('filters by size', async () => {
  await openFindList();
  await searchRoute('Bordeaux', 'Toulouse');
  await pressControl('Any size');
  await setSwitch('Size S', true);
  await pressControl('Apply');
  expect(await listTitles()).toEqual(['Wine crate']);
});

it('offers to clear a date filter that leaves nothing', async () => {
  await openFindList();
  await searchRoute('Bordeaux', 'Toulouse');
  await pressControl('Any date');
  await pressControl('Today');
  await pressControl('Clear filters');
  expect(await listTitles()).toHaveLength(2);
});

it('finds nothing once the route is swapped', async () => {
  await openFindList();
  await searchRoute('Bordeaux', 'Toulouse');
  await pressControl(/^Change the search/);
  await pressControl('Swap start and destination');
  await pressControl('Show parcels');
  await screen.findByText('Toulouse → Bordeaux');
  expect(await screen.findByText('No parcels here yet — save an alert.')).toBeOnTheScreen();
});

it('shows the last search on the map and in the list after an offline restart', async () => {
  const phone = await openFindList();
  await searchRoute('Bordeaux', 'Toulouse');
  phone.restartOffline();
  expect(await screen.findByRole('button', { name: /^Wine crate, 20/ })).toBeOnTheScreen();
  await openTab('Parcels');
  expect(await listTitles()).toEqual(['Wine crate', 'Garden bench']);
});
