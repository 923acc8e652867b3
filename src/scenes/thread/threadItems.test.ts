import type {ThreadPage} from 'data/api';
import {
  buildInvite,
  buildMessage,
  JO,
} from '../../../dev/testing/communityFixtures';
import {listThreadItems} from './threadItems';

function getLocalTime(day: number, minute: number): string {
  return new Date(2026, 2, day, 12, minute).toISOString();
}

function listItems(page: Partial<ThreadPage>) {
  return listThreadItems(
    [{player: JO, messages: [], invites: [], ...page}],
    [],
    [],
  );
}

test('messages and invites are listed oldest first, under their days', () => {
  const items = listItems({
    messages: [
      buildMessage({sentAt: getLocalTime(2, 30)}),
      buildMessage({sentAt: getLocalTime(1, 0)}),
    ],
    invites: [buildInvite({createdAt: getLocalTime(2, 0)})],
  });

  expect(items.map(({kind}) => kind)).toEqual([
    'day',
    'message',
    'day',
    'invite',
    'message',
  ]);
});

test('an invite from before the loaded messages waits for their page', () => {
  const message = buildMessage({sentAt: getLocalTime(2, 0)});

  const items = listItems({
    messages: [message],
    invites: [buildInvite({createdAt: getLocalTime(1, 0)})],
    nextBefore: message.id,
  });

  expect(items.map(({kind}) => kind)).toEqual(['message']);
});

test('messages within five minutes share the caption of the last', () => {
  const messages = [20, 1, 0].map(minute =>
    buildMessage({sentAt: getLocalTime(1, minute)}),
  );

  expect(listItems({messages})).toMatchObject([
    {kind: 'day'},
    {hasCaption: false},
    {hasCaption: true},
    {hasCaption: true},
  ]);
});
