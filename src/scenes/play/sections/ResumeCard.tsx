import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Badge} from 'components/Badge';
import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {joinDetails} from 'i18n/format';
import {styles} from '../styles';
import type {ResumableMatch} from '../usePlayViewModel';
import {ScoreLine} from './ScoreLine';

export function ResumeCard({
  kind,
  match,
  state,
  resumeMatch,
}: ResumableMatch): ReactElement {
  const {t} = useTranslation();
  const isRemote = kind === 'remote';

  return (
    <Card
      testID="resume-card"
      variant={isRemote ? 'plain' : 'active'}
      style={styles.resumeCard}>
      <View style={styles.statusRow}>
        <Badge
          uppercase
          tone={isRemote ? 'gold' : 'accent'}
          label={t(`play.resume.${kind}.status`)}
        />
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            t('common.frameNumber', {number: state.currentFrame.number}),
            t('common.bestOf', {count: match.bestOf}),
          ])}
        </Text>
      </View>
      <ScoreLine match={match} state={state} />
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
