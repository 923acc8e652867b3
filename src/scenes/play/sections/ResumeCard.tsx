import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {joinDetails} from 'i18n/format';
import {styles} from '../styles';
import type {ResumableMatch} from '../usePlayViewModel';

// Beyond these limits the names do not fit beside the scores.
const MAX_INLINE_NAME_LENGTH = 4;
const MAX_INLINE_SCORE = 99;
const MIN_INLINE_WINDOW_WIDTH = 390;

export function ResumeCard({
  kind,
  match,
  state,
  resumeMatch,
}: ResumableMatch): ReactElement {
  const {t} = useTranslation();
  const {currentFrame, framesWon} = state;
  const {width, fontScale} = useWindowDimensions();
  const isRemote = kind === 'remote';
  const hasInlineNames =
    width / fontScale >= MIN_INLINE_WINDOW_WIDTH &&
    Math.max(match.ownerName.length, match.opponentName.length) <=
      MAX_INLINE_NAME_LENGTH &&
    Math.max(currentFrame.scores.owner, currentFrame.scores.opponent) <=
      MAX_INLINE_SCORE;
  const ownerName = (
    <Text variant="heading" numberOfLines={2} style={styles.playerName}>
      {match.ownerName}
    </Text>
  );
  const opponentName = (
    <Text
      variant="heading"
      align="right"
      numberOfLines={2}
      style={styles.playerName}>
      {match.opponentName}
    </Text>
  );

  return (
    <Card
      testID="resume-card"
      variant={isRemote ? 'plain' : 'active'}
      style={styles.resumeCard}>
      <View style={styles.statusRow}>
        <Badge
          tone={isRemote ? 'gold' : 'accent'}
          label={t(`play.resume.${kind}.status`)}
        />
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            t('common.frameNumber', {number: currentFrame.number}),
            t('common.bestOf', {count: match.bestOf}),
          ])}
        </Text>
      </View>
      <View>
        {!hasInlineNames && (
          <View style={styles.scoreRow}>
            {ownerName}
            {opponentName}
          </View>
        )}
        <View style={styles.scoreRow}>
          {hasInlineNames && ownerName}
          <Text variant="display" allowFontScaling={false}>
            {currentFrame.scores.owner}
          </Text>
          <View
            accessible
            role="img"
            aria-label={t('play.frameScore', framesWon)}
            style={styles.frameScore}>
            <Text
              variant="bodyStrong"
              color="textMuted"
              allowFontScaling={
                false
              }>{`${framesWon.owner} (${match.bestOf}) ${framesWon.opponent}`}</Text>
          </View>
          <Text variant="display" allowFontScaling={false}>
            {currentFrame.scores.opponent}
          </Text>
          {hasInlineNames && opponentName}
        </View>
      </View>
      <Button
        testID={isRemote ? 'resume-remote-match' : 'resume-match'}
        variant={isRemote ? 'accent' : 'primary'}
        icon={kind === 'decided' ? 'trophy' : 'play'}
        label={t(`play.resume.${kind}.action`)}
        onPress={resumeMatch}
      />
    </Card>
  );
}
