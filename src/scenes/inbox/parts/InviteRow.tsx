import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from 'components/Button';
import {useInviteActions} from 'components/InviteCard/useInviteActions';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import type {Invite} from 'data/api';
import {useTranslation} from 'i18n';
import {applyPattern, formatMonth, joinDetails} from 'i18n/format';
import {useTimeFormat} from 'i18n/timeFormat';
import {styles} from '../styles';

function DateTile({date, isAccepted}: {date: string; isAccepted: boolean}) {
  const {language} = useTranslation();
  return (
    <View style={[styles.dateTile, isAccepted && styles.acceptedDateTile]}>
      <Text variant="label" color="textMuted" allowFontScaling={false}>
        {formatMonth(date, language)}
      </Text>
      <Text
        variant="rowTitle"
        allowFontScaling={false}
        style={styles.dayOfMonth}>
        {dayjs(date).date()}
      </Text>
    </View>
  );
}

/** An upcoming game with Start match, or the user's unanswered invite with Cancel. */
export function InviteRow({invite}: {invite: Invite}): ReactElement {
  const {t, language} = useTranslation();
  const {formatTime} = useTimeFormat();
  const navigation = useNavigation();
  const {
    opponent,
    isBeingPlayed,
    isCancelling,
    confirmCancellation,
    openMatch,
  } = useInviteActions(invite);
  const {start, venue} = invite;
  const isAccepted = invite.status === 'accepted';
  const name = opponent?.displayName ?? t('community.inbox.openInvite');
  const weekday = dayjs().isSame(start, 'day')
    ? t('common.today')
    : applyPattern(start, language, 'ddd');

  function openDetails(): void {
    if (opponent) {
      navigation.navigate('Thread', {playerId: opponent.id});
    } else if (venue) {
      navigation.navigate('VenuePage', {venueId: venue.id});
    }
  }

  return (
    <ListRow
      testID={isAccepted ? 'upcoming-game' : 'sent-invite'}
      leading={<DateTile date={start} isAccepted={isAccepted} />}
      title={isAccepted ? t('community.inbox.gameWith', {name}) : name}
      subtitle={
        <Text variant="caption" color="textSecondary" numberOfLines={2}>
          {joinDetails([`${weekday} ${formatTime(start)}`, venue?.name])}
        </Text>
      }
      action={
        isAccepted ? (
          <Button
            testID="start-game"
            size="small"
            label={t(
              isBeingPlayed
                ? 'community.invite.resumeMatch'
                : 'community.invite.startMatch',
            )}
            onPress={openMatch}
          />
        ) : (
          <Button
            testID="cancel-invite"
            size="small"
            color="textMuted"
            label={t('community.invite.cancelShort')}
            loading={isCancelling}
            onPress={confirmCancellation}
          />
        )
      }
      onPress={openDetails}
    />
  );
}
