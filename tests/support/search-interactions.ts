import { screen } from '@testing-library/react-native';

import { choosePlaceResult, openTab, pickPlace, pressControl } from './interactions';

export async function searchRoute(origin: string, destination: string) {
  await pressControl(/^Change the search/);
  await pickPlace('From', origin);
  await pickPlace('To', destination);
  await pressControl('Show parcels');
  await screen.findByText(/\d\s(min|h|h\s\d\d) · \d+\+? parcels?$/);
}

export async function addStop(townName: string) {
  await pressControl('Add a stop');
  await choosePlaceResult(townName);
}

/** Saves an alert with the form's default corridor of 20 km. */
export async function saveAlert(origin: string, destination: string) {
  await openTab('Alerts');
  await pressControl('Create an alert');
  await pickPlace('From', origin);
  await pickPlace('To', destination);
  await pressControl('Save alert');
}
