import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for an enabled control with this accessible name, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function typeText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function setSwitch(label: string, isOn: boolean) {
  fireEvent(await screen.findByLabelText(label), 'valueChange', isOn);
}

export async function chooseMenuAction(name: string) {
  await pressControl('More actions');
  await pressControl(name);
}

export async function addGalleryPhoto() {
  await pressControl('Add photo');
  await pressControl('Choose from gallery');
}

export async function openTab(name: 'Map' | 'Parcels' | 'Alerts' | 'Messages' | 'Account') {
  fireEvent.press(await screen.findByLabelText(new RegExp(`^${name}(,|$)`)));
}

export async function openParcelsView(name: 'Find' | 'My shipments' | 'My deliveries') {
  await openTab('Parcels');
  await pressControl(name, 'tab');
}

export async function pickDate(fieldLabel: string, date: string) {
  await pressControl(new RegExp(`^${fieldLabel}:`));
  await typeText('Date picker', date);
}

export async function pickPlace(fieldLabel: string, query: string) {
  await pressControl(new RegExp(`^${fieldLabel}:`));
  await choosePlaceResult(query);
}

/** Types `query` in the open place picker and chooses the first result that contains it. */
export async function choosePlaceResult(query: string) {
  await typeText(/town or postcode$/i, query);
  fireEvent.press((await screen.findAllByRole('button', { name: new RegExp(query, 'i') }))[0]!);
}
