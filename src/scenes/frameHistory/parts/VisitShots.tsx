import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from 'components/Badge';
import {Ball} from 'components/Ball';
import {Touchable} from 'components/Touchable';
import type {CorrectableShot, ShotLocation} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {formatShotLabel} from 'i18n/shotLabel';
import {colors, sizes} from 'theme';
import type {VisitItem} from '../historyItems';
import type {FrameHistoryViewModel} from '../useFrameHistoryViewModel';

const BALL_SIZE = 30;
const CELL_PADDING = (sizes.touchTarget - BALL_SIZE) / 2;

interface ShotCellProps {
  location: ShotLocation;
  shot: CorrectableShot;
  viewModel: FrameHistoryViewModel;
}

/** A button if the shot can be corrected, and a labelled picture otherwise. */
function ShotCell({
  location,
  shot,
  viewModel,
  children,
}: PropsWithChildren<ShotCellProps>) {
  const {t} = useTranslation();
  const label = formatShotLabel(shot, t);
  if (!viewModel.isCorrectable(location)) {
    return (
      <View accessible role="img" aria-label={label} style={styles.cell}>
        {children}
      </View>
    );
  }
  return (
    <Touchable
      testID={`shot-${location.frameNumber}-${location.shotIndex}`}
      aria-label={t('scoreboard.correction.open', {shot: label})}
      onPress={() => viewModel.openCorrection(location, shot)}
      style={styles.cell}>
      {children}
    </Touchable>
  );
}

function NoteCell({label}: {label: string}) {
  return (
    <View style={styles.cell}>
      <Badge tone="neutral" label={label} style={styles.badge} />
    </View>
  );
}

export function VisitShots({
  item: {frameNumber, visit},
  viewModel,
}: {
  item: VisitItem;
  viewModel: FrameHistoryViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const {pots, enteredPoints, foul} = visit;
  return (
    <View style={styles.shots}>
      {pots.map(({shotIndex, value, isFreeBall}) =>
        isFreeBall ? (
          <NoteCell
            key={shotIndex}
            label={t('scoreboard.history.freeBall', {points: value})}
          />
        ) : (
          <ShotCell
            key={shotIndex}
            location={{frameNumber, shotIndex}}
            shot={{kind: 'pot', value}}
            viewModel={viewModel}>
            <Ball value={value} size={BALL_SIZE} label={value} />
          </ShotCell>
        ),
      )}
      {enteredPoints > 0 && (
        <NoteCell
          label={t('scoreboard.history.entered', {points: enteredPoints})}
        />
      )}
      {foul && (
        <ShotCell
          location={{frameNumber, shotIndex: foul.shotIndex}}
          shot={{kind: 'foul', value: foul.value}}
          viewModel={viewModel}>
          <Badge
            tone="warning"
            icon="alert-outline"
            label={t('scoreboard.shots.foul', {value: foul.value})}
            style={[styles.badge, styles.foul]}
          />
        </ShotCell>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  shots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -CELL_PADDING,
  },
  cell: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: CELL_PADDING,
  },
  badge: {minHeight: BALL_SIZE},
  foul: {borderWidth: 1, borderColor: colors.warningBorder},
});
