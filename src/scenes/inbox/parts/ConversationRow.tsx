import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Avatar} from 'components/Avatar';
import {Badge} from 'components/Badge';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import {selectHasFailedMessage} from 'data/outbox';
import {useAppSelector} from 'data/redux/hooks';
import {useTranslation} from 'i18n';
import {useTimeFormat} from 'i18n/timeFormat';
import type {ListedConversation} from '../useInboxViewModel';

interface ConversationProps {
  conversation: ListedConversation;
}

function Preview({
  conversation: {player, lastMessage, unreadCount},
}: ConversationProps) {
  const {t} = useTranslation();
  const hasFailedMessage = useAppSelector(state =>
    selectHasFailedMessage(state, player.id),
  );

  if (hasFailedMessage || !lastMessage) {
    return (
      <Text variant="caption" color="alert">
        {t('community.inbox.notSent')}
      </Text>
    );
  }
  const {body, fromId} = lastMessage;
  return (
    <Text
      variant="caption"
      color={unreadCount > 0 ? 'text' : 'textSecondary'}
      numberOfLines={1}>
      {fromId === player.id ? body : t('community.inbox.ownMessage', {body})}
    </Text>
  );
}

export function ConversationRow({
  conversation,
}: ConversationProps): ReactElement {
  const {t} = useTranslation();
  const {formatRecency} = useTimeFormat();
  const navigation = useNavigation();
  const {player, lastMessage, unreadCount} = conversation;
  return (
    <ListRow
      testID="conversation"
      leading={<Avatar name={player.displayName} />}
      title={player.displayName}
      subtitle={<Preview conversation={conversation} />}
      trailing={
        unreadCount > 0 ? (
          <Badge
            testID="unread-count"
            role="img"
            aria-label={t('community.inbox.unreadCount', {count: unreadCount})}
            label={unreadCount}
          />
        ) : (
          <Text variant="caption" color="textSecondary">
            {lastMessage && formatRecency(lastMessage.sentAt)}
          </Text>
        )
      }
      onPress={() => navigation.navigate('Thread', {playerId: player.id})}
    />
  );
}
