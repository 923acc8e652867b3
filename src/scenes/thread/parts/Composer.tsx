import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Field} from 'components/Field';
import {IconButton} from 'components/IconButton';
import {useEnsureRulesAccepted} from 'components/RulesSheet';
import {TextField} from 'components/TextField';
import {draftChanged, queueDraft, selectDraft} from 'data/outbox';
import {useAppDispatch, useAppSelector} from 'data/redux/hooks';
import {MAX_MESSAGE_LENGTH, messageBodySchema} from 'domain/community/message';
import {useTranslation} from 'i18n';
import {styles} from '../styles';

interface ComposerProps {
  playerId: string;
  /** Undefined disables the invite button. */
  onInvite: (() => void) | undefined;
  onSend: () => void;
}

/** The thread's stored draft, with the buttons to send it and to invite the player. */
export function Composer({
  playerId,
  onInvite,
  onSend,
}: ComposerProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const ensureRulesAccepted = useEnsureRulesAccepted();
  const draft = useAppSelector(state => selectDraft(state, playerId));
  const errorCode = messageBodySchema.safeParse(draft).error?.issues[0].message;
  const canSend = errorCode === undefined;

  async function sendDraft(): Promise<void> {
    if (await ensureRulesAccepted()) {
      dispatch(queueDraft(playerId));
      onSend();
    }
  }

  return (
    <Field
      error={
        errorCode === 'tooLong'
          ? t('community.tooLong', {count: MAX_MESSAGE_LENGTH})
          : undefined
      }>
      <View style={styles.composer}>
        <IconButton
          testID="suggest-game"
          variant="raised"
          icon="calendar-plus"
          color="gold"
          label={t('community.player.invite')}
          disabled={!onInvite}
          onPress={onInvite}
        />
        <TextField
          testID="message-input"
          label={t('community.thread.inputLabel')}
          hideLabel
          placeholder={t('community.thread.placeholder')}
          multiline
          value={draft}
          onChangeText={text => dispatch(draftChanged({playerId, text}))}
          containerStyle={styles.composerField}
          style={styles.composerInput}
        />
        <IconButton
          testID="send-message"
          variant="raised"
          icon="send"
          label={t('community.thread.send')}
          disabled={!canSend}
          onPress={sendDraft}
          style={canSend && styles.sendButton}
        />
      </View>
    </Field>
  );
}
