import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {joinDetails} from 'i18n/format';
import {useTimeFormat} from 'i18n/timeFormat';
import {styles} from '../styles';

type DeliveryState = 'sending' | 'sent' | 'read';

const STATE_ICONS: Record<DeliveryState, IconName> = {
  sending: 'clock-outline',
  sent: 'check',
  read: 'check-all',
};

interface BubbleProps {
  variant: 'own' | 'unsent' | 'received';
  body: string;
}

export function Bubble({variant, body}: BubbleProps): ReactElement {
  return (
    <View style={[styles.bubble, styles[variant]]}>
      {/* Selectable text would take the taps that open a received message's menu. */}
      <Text testID={`${variant}-message`} selectable={variant !== 'received'}>
        {body}
      </Text>
    </View>
  );
}

interface BubbleCaptionProps {
  time?: string;
  state?: DeliveryState;
}

export function BubbleCaption({time, state}: BubbleCaptionProps): ReactElement {
  const {t} = useTranslation();
  const {formatTime} = useTimeFormat();
  return (
    <View testID={state && `message-${state}`} style={styles.caption}>
      <Text variant="tag" color="textSecondary">
        {joinDetails([
          time && formatTime(time),
          state && t(`community.thread.states.${state}`),
        ])}
      </Text>
      {state && (
        <Icon
          name={STATE_ICONS[state]}
          size={14}
          color={state === 'read' ? 'success' : 'textSecondary'}
        />
      )}
    </View>
  );
}
