import {useNavigation} from '@react-navigation/native';
import dayjs from 'dayjs';
import type {ComponentProps, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from 'components/Badge';
import {MenuButton} from 'components/MenuButton';
import {useReportAction} from 'components/ReportSheet';
import {SenderCard} from 'components/SenderCard';
import {Text} from 'components/Text';
import type {Invite} from 'data/api';
import {useTranslation} from 'i18n';
import {joinDetails} from 'i18n/format';
import {useTimeFormat} from 'i18n/timeFormat';
import type {MenuAction} from 'services/components';
import {spacing} from 'theme';
import {InviteButtons} from './InviteButtons';
import {useInviteActions} from './useInviteActions';

const STATUS_BADGES: Record<
  Invite['status'],
  Pick<ComponentProps<typeof Badge>, 'tone' | 'icon'>
> = {
  open: {tone: 'gold', icon: 'calendar-clock'},
  accepted: {tone: 'success', icon: 'check'},
  declined: {tone: 'neutral', icon: 'close'},
  expired: {tone: 'neutral', icon: 'clock-outline'},
  cancelled: {tone: 'neutral', icon: 'cancel'},
};

interface InviteCardProps {
  invite: Invite;
  /** The inbox omits the end time, a venue's page omits the venue, and a thread adds the status. */
  context: 'inbox' | 'venuePage' | 'thread';
}

/** An invite with the actions that its status allows the user. */
export function InviteCard({invite, context}: InviteCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatDateTime, formatTimeRange} = useTimeFormat();
  const navigation = useNavigation();
  const actions = useInviteActions(invite);
  const reportAction = useReportAction('invite', invite.id);
  const {start, end, status, message} = invite;
  const venue = context === 'venuePage' ? undefined : invite.venue;
  const time =
    context === 'inbox' ? formatDateTime(start) : formatTimeRange(start, end);
  const isUpcomingGame = status === 'accepted' && dayjs().isBefore(end);

  const menuActions: MenuAction[] = [];
  if (venue) {
    menuActions.push({
      id: 'open-venue',
      title: t('community.invite.openVenue'),
      onPress: () => navigation.navigate('VenuePage', {venueId: venue.id}),
    });
  }
  if (!actions.isAuthor) {
    menuActions.push(reportAction);
  }
  if (isUpcomingGame) {
    menuActions.push({
      id: 'cancel-game',
      title: t('community.invite.cancelGame.action'),
      destructive: true,
      onPress: actions.confirmCancellation,
    });
  }

  return (
    <SenderCard
      testID="invite-card"
      sender={invite.from}
      details={joinDetails([time, venue?.name])}
      trailing={
        menuActions.length > 0 && (
          <View style={styles.menu}>
            <MenuButton testID="invite-menu" actions={menuActions} />
          </View>
        )
      }>
      {context === 'thread' && (
        <Badge
          testID="invite-status"
          label={t(`community.invite.statuses.${status}`)}
          style={styles.status}
          {...STATUS_BADGES[status]}
        />
      )}
      {message ? <Text>{message}</Text> : null}
      {(status === 'open' || isUpcomingGame) && (
        <InviteButtons invite={invite} actions={actions} />
      )}
    </SenderCard>
  );
}

const styles = StyleSheet.create({
  menu: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginRight: -spacing.md,
  },
  status: {alignSelf: 'flex-start'},
});
