import { openTab, pressControl } from './interactions';
import { launchApp } from './test-phone';

/** Launches the app as `user` and opens a row of the Account tab. */
export async function launchAccountRow(user: { token: string }, rowName: string | RegExp) {
  const phone = launchApp(user);
  await openTab('Account');
  await pressControl(rowName);
  return phone;
}
