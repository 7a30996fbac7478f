import type { Message } from '@api/types.gen';
import { buildThreadItems } from './thread-items';

const SENT_AT = '2027-03-08T09:00:00Z';

function buildMessage(clientId: string, changes: Partial<Message> = {}): Message {
  return {
    id: `stored ${clientId}`,
    sequence: 1,
    conversationId: 'conversation',
    authorId: 'viewer',
    recipientId: 'counterpart',
    clientId,
    body: 'Hello',
    photoId: null,
    event: null,
    priceCents: null,
    details: {},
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

it('keeps a refused message before the ones that were stored after it', () => {
  const refusedItem = {
    ...buildQueueItem('refused'),
    refusal: { code: 'user_blocked', message: '' },
  } as const;
  const messages = [
    buildMessage('newer', { sentAt: '2027-03-09T09:00:00Z' }),
    buildMessage('older'),
  ];

  const items = buildThreadItems(messages, [refusedItem], 'counterpart');

  expect(items.map(({ id }) => id)).toEqual(['newer', 'refused', 'older']);
});

describe('a declined proposal', () => {
  const proposal = { id: 'proposal', offerId: 'offer', priceCents: 5000, previousPriceCents: 6000 };
  const buildEvent = (status: 'open' | 'declined') =>
    buildMessage(status, {
      event: `price_proposal_${status}`,
      details: { priceProposal: { ...proposal, status } },
    });

  it('is one card when its answer follows it directly', () => {
    const messages = [buildEvent('declined'), buildEvent('open')];

    expect(buildThreadItems(messages, [], 'counterpart')).toMatchObject([
      { event: 'price_proposal_open', details: { priceProposal: { status: 'declined' } } },
    ]);
  });

  it('keeps its answer as an item when a message separates them', () => {
    const messages = [buildEvent('declined'), buildMessage('text'), buildEvent('open')];

    expect(buildThreadItems(messages, [], 'counterpart')[0]).toMatchObject({
      event: 'price_proposal_declined',
    });
  });
});

it('keeps the time at which a handover was entered offline', () => {
  const details = { occurredAt: '2027-03-08T04:00:00Z' };
  const messages = [buildMessage('pickup', { event: 'picked_up', details })];

  expect(buildThreadItems(messages, [], 'counterpart')).toMatchObject([{ details }]);
});
