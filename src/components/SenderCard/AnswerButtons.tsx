import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {useConfirm} from 'components/ConfirmDialog';
import {useTranslation} from 'i18n';
import {styles} from './styles';

type Answer = 'accept' | 'decline';

interface AnswerButtonsProps {
  /** Completes the test IDs `accept-` and `decline-`. */
  subject: 'invite' | 'result';
  acceptLabel: string;
  /** Declining is final, so it asks first. */
  declineQuestion: {title: string; message: string};
  /** Each handler resolves to whether the answer was recorded. */
  onAccept: () => Promise<boolean>;
  onDecline: () => Promise<boolean>;
}

export function AnswerButtons({
  subject,
  acceptLabel,
  declineQuestion,
  onAccept,
  onDecline,
}: AnswerButtonsProps): ReactElement {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [givenAnswer, setGivenAnswer] = useState<Answer | null>(null);
  const declineLabel = t('community.decline');

  // After a success, the buttons stay disabled until a refetch removes them.
  async function sendAnswer(answer: Answer): Promise<void> {
    setGivenAnswer(answer);
    const isRecorded = await (answer === 'accept' ? onAccept() : onDecline());
    if (!isRecorded) {
      setGivenAnswer(null);
    }
  }

  async function confirmDecline(): Promise<void> {
    const isConfirmed = await confirm({
      ...declineQuestion,
      confirmLabel: declineLabel,
      destructive: true,
    });
    if (isConfirmed) {
      await sendAnswer('decline');
    }
  }

  return (
    <View style={styles.row}>
      <Button
        testID={`decline-${subject}`}
        size="medium"
        label={declineLabel}
        loading={givenAnswer === 'decline'}
        disabled={givenAnswer !== null}
        onPress={confirmDecline}
        style={styles.fill}
      />
      <Button
        testID={`accept-${subject}`}
        variant="accent"
        size="medium"
        label={acceptLabel}
        loading={givenAnswer === 'accept'}
        disabled={givenAnswer !== null}
        onPress={() => sendAnswer('accept')}
        style={styles.fill}
      />
    </View>
  );
}
