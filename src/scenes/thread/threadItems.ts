import dayjs from 'dayjs';
import type {Invite, Message, SharedResult, ThreadPage} from 'data/api';
import type {UnsentMessage} from 'data/outbox';

/** Consecutive messages within this interval share one time caption. */
const GROUP_INTERVAL_MINUTES = 5;

type HistoryEntry = {key: string; time: string} & (
  {kind: 'message'; message: Message} | {kind: 'invite'; invite: Invite}
);

export type ThreadItem = {key: string} & (
  | {kind: 'day'; time: string}
  | {kind: 'message'; message: Message; hasCaption: boolean}
  | {kind: 'invite'; invite: Invite}
  | {kind: 'unsent'; message: UnsentMessage}
  | {kind: 'result'; result: SharedResult}
);

function hasOlderMessages(pages: ThreadPage[]): boolean {
  return pages.at(-1)?.nextBefore !== undefined;
}

function listHistory(pages: ThreadPage[]): HistoryEntry[] {
  const messages = pages.flatMap(page => page.messages).reverse();
  // An older invite waits for the page that holds the messages after it.
  const invites = pages
    .flatMap(page => page.invites)
    .filter(
      ({createdAt}) =>
        !hasOlderMessages(pages) ||
        dayjs(createdAt).isAfter(messages[0].sentAt),
    );
  return [
    ...messages.map<HistoryEntry>(message => ({
      kind: 'message',
      key: message.id,
      time: message.sentAt,
      message,
    })),
    ...invites.map<HistoryEntry>(invite => ({
      kind: 'invite',
      key: `invite-${invite.id}`,
      time: invite.createdAt,
      invite,
    })),
  ].sort((first, second) => dayjs(first.time).diff(second.time));
}

function continuesGroup(message: Message, next?: HistoryEntry): boolean {
  return (
    next?.kind === 'message' &&
    next.message.fromId === message.fromId &&
    Boolean(next.message.readAt) === Boolean(message.readAt) &&
    dayjs(next.time).diff(message.sentAt, 'minute') < GROUP_INTERVAL_MINUTES
  );
}

/** Lists a thread from top to bottom: its history by day, then what is still pending. */
export function listThreadItems(
  pages: ThreadPage[],
  unsentMessages: UnsentMessage[],
  pendingResults: SharedResult[],
): ThreadItem[] {
  const history = listHistory(pages);
  const items: ThreadItem[] = [];
  history.forEach((entry, index) => {
    const {key, time} = entry;
    // The first item anchors the scroll position, so an older page must not remove it.
    const startsDay =
      index === 0
        ? !hasOlderMessages(pages)
        : !dayjs(time).isSame(history[index - 1].time, 'day');
    if (startsDay) {
      items.push({kind: 'day', key: `day-${key}`, time});
    }
    items.push(
      entry.kind === 'message'
        ? {
            ...entry,
            hasCaption: !continuesGroup(entry.message, history[index + 1]),
          }
        : entry,
    );
  });
  for (const message of unsentMessages) {
    items.push({kind: 'unsent', key: `unsent-${message.id}`, message});
  }
  for (const result of pendingResults) {
    items.push({kind: 'result', key: `result-${result.id}`, result});
  }
  return items;
}
