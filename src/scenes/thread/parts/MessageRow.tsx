import type {ReactElement} from 'react';
import {View} from 'react-native';
import {useReportAction} from 'components/ReportSheet';
import type {Message} from 'data/api';
import {useAppSelector} from 'data/redux/hooks';
import {selectUserId} from 'data/session';
import {useServices} from 'services/context';
import {styles} from '../styles';
import {Bubble, BubbleCaption} from './Bubble';

interface MessageRowProps {
  message: Message;
  hasCaption: boolean;
}

/** A stored message. A tap on a received one opens the menu with Report. */
export function MessageRow({
  message: {id, fromId, body, sentAt, readAt},
  hasCaption,
}: MessageRowProps): ReactElement {
  const {OverflowMenu} = useServices().components;
  const isOwn = useAppSelector(selectUserId) === fromId;
  const reportAction = useReportAction('message', id);

  if (isOwn) {
    return (
      <View style={[styles.message, styles.ownMessage]}>
        <Bubble variant="own" body={body} />
        {hasCaption && (
          <BubbleCaption time={sentAt} state={readAt ? 'read' : 'sent'} />
        )}
      </View>
    );
  }
  return (
    <View style={[styles.message, styles.receivedMessage]}>
      <View style={styles.menuTrigger}>
        <OverflowMenu
          testID="message-menu"
          label={body}
          actions={[reportAction]}>
          <Bubble variant="received" body={body} />
        </OverflowMenu>
      </View>
      {hasCaption && <BubbleCaption time={sentAt} />}
    </View>
  );
}
