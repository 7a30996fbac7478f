import { screen } from '@testing-library/react-native';

import { pressControl, typeText } from './interactions';
import { phoneNetwork } from './phone-network';
import { launchAppAt } from './test-phone';

export async function launchChat(user: { token: string }, conversationUrl: string) {
  const phone = launchAppAt(user, conversationUrl);
  await screen.findByText(/^(Say hello|Today$)/);
  return phone;
}

export async function submitMessage(text: string) {
  await typeText('Your message', text);
  await pressControl('Send');
}

/** The phone's open sockets still send, but nothing more arrives on them. */
export function dropIncomingFrames() {
  phoneNetwork.sockets.forEach((socket) => socket.removeAllListeners('message'));
}
