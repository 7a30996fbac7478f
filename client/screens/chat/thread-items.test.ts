import type { Message } from '@api/types.gen';
import { buildThreadItems } from './thread-items';

const SENT_AT = '2027-03-08T09:00:00Z';

function buildMessage(clientId: string, changes: Partial<Message> = {}): Message {
  return {
    id: `stored ${clientId}`,
    sequence: 1,
    conversationId: 'conversation',
    authorId: 'viewer',
    clientId,
    body: 'Hello',
    photoId: null,
    event: null,
    priceCents: null,
    sentAt: SENT_AT,
    readAt: null,
    ...changes,
  };
}

function buildQueueItem(clientId: string) {
  const form = { clientId, conversationId: 'conversation', body: 'Hello' };
  return { id: clientId, payload: { form, queuedAt: SENT_AT } };
}

it('puts queued messages after stored ones, newest first', () => {
  const queueItems = [buildQueueItem('second'), buildQueueItem('third')];
  const items = buildThreadItems([buildMessage('first')], queueItems, 'counterpart');
  expect(items.map(({ id }) => id)).toEqual(['third', 'second', 'first']);
});

it('shows a message that is both stored and queued once, as sent', () => {
  const items = buildThreadItems([buildMessage('first')], [buildQueueItem('first')], 'counterpart');
  expect(items).toMatchObject([{ status: 'sent' }]);
});

it.each([
  ['the same author', {}, true],
  ['the other party', { authorId: 'counterpart' }, false],
  ['the same author an hour later', { sentAt: '2027-03-08T10:00:00Z' }, false],
])('decides whether a message is continued by one from %s', (_, changes, isContinued) => {
  const items = buildThreadItems(
    [buildMessage('second', changes), buildMessage('first')],
    [],
    'counterpart',
  );
  expect(items[1]).toMatchObject({ isContinued });
});
