import { screen } from '@testing-library/react-native';

import { createConversation, listStoredMessages } from '../support/chat';
import { launchChat, submitMessage } from '../support/chat-interactions';

async function sendInAirplaneMode(text: string) {
  const conversation = await createConversation();
  const phone = await launchChat(conversation.driver, conversation.url);
  phone.setAirplaneMode(true);
  await submitMessage(text);
  return { ...conversation, phone };
}

it('shows a message sent in airplane mode as pending', async () => {
  await sendInAirplaneMode('See you at 10:00');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

it('sends the message once when the phone reconnects', async () => {
  const { phone, sender, conversationId } = await sendInAirplaneMode('See you at 10:00');
  await screen.findByText('Pending');

  phone.setAirplaneMode(false);

  await screen.findByText('Sent');
  expect(screen.getAllByText('See you at 10:00')).toHaveLength(1);
  expect(await listStoredMessages(sender, conversationId)).toMatchObject([
    { body: 'See you at 10:00' },
  ]);
});
