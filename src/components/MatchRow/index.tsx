import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {ListRow} from 'components/ListRow';
import {SyncStateIcon} from 'components/SyncStateIcon';
import {Text} from 'components/Text';
import {
  getFramesWon,
  getMatchOutcome,
  type MatchOutcome,
} from 'domain/record/outcomes';
import type {MatchSummary} from 'domain/record/types';
import {formatScore} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {formatRelativeDay, joinDetails} from 'i18n/format';
import {colors, radii, sizes, type ColorName} from 'theme';

const OUTCOME_COLORS: Record<
  MatchOutcome,
  {background: ColorName; text: ColorName}
> = {
  won: {background: 'successTint', text: 'success'},
  lost: {background: 'neutralTint', text: 'textSecondary'},
  drawn: {background: 'goldTint', text: 'gold'},
  unfinished: {background: 'neutralTint', text: 'textSecondary'},
};

function OutcomeTile({outcome}: {outcome: MatchOutcome}) {
  const {t} = useTranslation();
  const {background, text} = OUTCOME_COLORS[outcome];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`record.outcomes.${outcome}`)}
      style={[styles.tile, {backgroundColor: colors[background]}]}>
      <Text variant="bodyStrong" color={text}>
        {t(`record.outcomeLetters.${outcome}`)}
      </Text>
    </View>
  );
}

interface MatchRowProps {
  match: MatchSummary;
  /** Makes the date the title, for a list with one opponent. */
  hideOpponent?: boolean;
}

/** A saved match's result, which opens Match Detail. */
export function MatchRow({
  match,
  hideOpponent = false,
}: MatchRowProps): ReactElement {
  const {t, language} = useTranslation();
  const navigation = useNavigation();
  const outcome = getMatchOutcome(match);
  const day = formatRelativeDay(match.endedAt, language);
  return (
    <ListRow
      testID="match-row"
      leading={<OutcomeTile outcome={outcome} />}
      title={hideOpponent ? day : match.opponentName}
      subtitle={joinDetails([
        hideOpponent ? t('common.bestOf', {count: match.bestOf}) : day,
        outcome === 'unfinished' && t('record.outcomes.unfinished'),
        match.highestBreakOwner > 0 &&
          t('record.match.highBreak', {points: match.highestBreakOwner}),
      ])}
      trailing={
        <>
          <SyncStateIcon recordId={match.id} />
          <Text variant="heading">{formatScore(getFramesWon(match))}</Text>
        </>
      }
      onPress={() => navigation.navigate('MatchDetail', {matchId: match.id})}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
  },
});
