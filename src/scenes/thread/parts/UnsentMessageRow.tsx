import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {useConfirm} from 'components/ConfirmDialog';
import {Text} from 'components/Text';
import {
  messageRemoved,
  messageRetried,
  type SendFailure,
  type UnsentMessage,
} from 'data/outbox';
import {useAppDispatch} from 'data/redux/hooks';
import {useTranslation} from 'i18n';
import {useTimeFormat} from 'i18n/timeFormat';
import {styles} from '../styles';
import {Bubble, BubbleCaption} from './Bubble';

interface FailureNoticeProps {
  messageId: string;
  failure: SendFailure;
}

function FailureNotice({messageId, failure}: FailureNoticeProps) {
  const {t} = useTranslation();
  const {formatTime} = useTimeFormat();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: t('community.thread.deleteTitle'),
      message: t('community.thread.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) {
      dispatch(messageRemoved(messageId));
    }
  }

  return (
    <>
      <Text
        testID="send-failure"
        role="alert"
        aria-live="polite"
        variant="caption"
        color="alert"
        align="right"
        style={styles.failureText}>
        {failure.reason === 'rateLimit'
          ? t('community.thread.failures.rateLimit', {
              time: formatTime(failure.retryAt),
            })
          : t(`community.thread.failures.${failure.reason}`)}
      </Text>
      <View style={styles.failureActions}>
        <Button
          testID="delete-message"
          variant="text"
          size="small"
          label={t('common.delete')}
          onPress={confirmDeletion}
        />
        <Button
          testID="retry-message"
          size="small"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => dispatch(messageRetried(messageId))}
        />
      </View>
    </>
  );
}

export function UnsentMessageRow({
  message: {id, body, failure},
}: {
  message: UnsentMessage;
}): ReactElement {
  return (
    <View style={[styles.message, styles.ownMessage]}>
      <Bubble variant={failure ? 'unsent' : 'own'} body={body} />
      {failure ? (
        <FailureNotice messageId={id} failure={failure} />
      ) : (
        <BubbleCaption state="sending" />
      )}
    </View>
  );
}
