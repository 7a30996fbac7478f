import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { parseISO } from 'date-fns/parseISO';

import type { ConversationEvent, EventDetails, Message, Timestamp } from '@api/types.gen';
import type { MessageStatus } from '@/components/chat/MessageBubble';
import type { QueuedMessage } from '@/offline/message-queue';
import type { QueueItem } from '@/offline/persisted-queue';

const GROUP_GAP_MINUTES = 5;

export interface EventItem {
  kind: 'event';
  id: string;
  sentAt: Timestamp;
  event: ConversationEvent;
  priceCents: number;
  /** A proposal has its current status. */
  details: EventDetails;
}

export interface BubbleItem {
  kind: 'bubble';
  id: string;
  sentAt: Timestamp;
  isOwn: boolean;
  body: string;
  photoId?: string | null;
  /** Only the viewer's own messages have one. */
  status?: MessageStatus;
  queueItem?: QueueItem<QueuedMessage>;
  /** The next message is alike and follows closely, and shows the time and status for both. */
  isContinued?: boolean;
}

export type ThreadItem = EventItem | BubbleItem;

/** Merges stored `messages` (newest first) and `queueItems` (oldest first), newest first. */
export function buildThreadItems(
  messages: Message[],
  queueItems: QueueItem<QueuedMessage>[],
  counterpartId: string,
): ThreadItem[] {
  // A proposal's card shows its answer, so an answer directly below it would be a duplicate.
  const storedItems = messages
    .filter((message, index) => !isAnswerTo(message, messages[index + 1]))
    .map((message) => toStoredItem(message, messages, counterpartId));
  // After a lost acknowledgement, a message is both stored and still queued.
  const unsentItems = queueItems
    .filter(({ id }) => !storedItems.some((item) => item.id === id))
    .map(toUnsentItem);
  const items = unsentItems.reduce(insertUnsentItem, storedItems);
  return items.map((item, index) =>
    item.kind === 'bubble' ? { ...item, isContinued: isContinuedBy(item, items[index - 1]) } : item,
  );
}

/** A pending message will be stored last. A refused one stays where it was written. */
function insertUnsentItem(items: ThreadItem[], unsentItem: BubbleItem): ThreadItem[] {
  const newerItems =
    unsentItem.status === 'failed' ? items.filter(({ sentAt }) => sentAt > unsentItem.sentAt) : [];
  return [...newerItems, unsentItem, ...items.filter((item) => !newerItems.includes(item))];
}

/** Replaces a proposal with its copy in the newest of `messages` that concerns it. */
function getCurrentDetails(details: EventDetails, messages: Message[]): EventDetails {
  const proposalId = findProposalId(details);
  if (!proposalId) {
    return details;
  }
  const newestEvent = messages.find((message) => findProposalId(message.details) === proposalId);
  return { ...newestEvent?.details, schedule: details.schedule };
}

function isAnswerTo(message: Message, olderMessage: Message | undefined): boolean {
  const proposalId = findProposalId(message.details);
  return proposalId !== undefined && proposalId === findProposalId(olderMessage?.details ?? {});
}

function findProposalId({ priceProposal, scheduleProposal }: EventDetails): string | undefined {
  return (priceProposal ?? scheduleProposal)?.id;
}

function toStoredItem(message: Message, messages: Message[], counterpartId: string): ThreadItem {
  const { id, sentAt, event, body, photoId } = message;
  if (event) {
    const details = getCurrentDetails(message.details, messages);
    return { kind: 'event', id, sentAt, event, priceCents: message.priceCents ?? 0, details };
  }
  if (message.authorId === counterpartId) {
    return { kind: 'bubble', id, sentAt, isOwn: false, body, photoId };
  }
  const status = message.readAt ? 'read' : 'sent';
  return { kind: 'bubble', id: message.clientId ?? id, sentAt, isOwn: true, body, photoId, status };
}

function toUnsentItem(queueItem: QueueItem<QueuedMessage>): BubbleItem {
  const { id, payload, refusal } = queueItem;
  const status = refusal ? 'failed' : 'pending';
  return {
    kind: 'bubble',
    id,
    sentAt: payload.queuedAt,
    isOwn: true,
    body: payload.form.body,
    status,
    queueItem,
  };
}

function isContinuedBy(item: BubbleItem, nextItem: ThreadItem | undefined): boolean {
  return (
    nextItem?.kind === 'bubble' &&
    nextItem.status === item.status &&
    item.status !== 'failed' &&
    differenceInMinutes(parseISO(nextItem.sentAt), parseISO(item.sentAt)) < GROUP_GAP_MINUTES
  );
}
