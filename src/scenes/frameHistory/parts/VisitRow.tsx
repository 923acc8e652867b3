import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Avatar} from 'components/Avatar';
import {ListGroupItem} from 'components/ListGroup';
import {NotableToggle} from 'components/NotableToggle';
import {useMarkableBreak} from 'components/NotableToggle/useMarkableBreak';
import {Text} from 'components/Text';
import {formatScore, getVisitBreak} from 'domain/scoring';
import {sizes, spacing} from 'theme';
import type {VisitItem} from '../historyItems';
import type {FrameHistoryViewModel} from '../useFrameHistoryViewModel';
import {VisitShots} from './VisitShots';

const AVATAR_SIZE = 28;

export function VisitRow({
  item,
  viewModel,
}: {
  item: VisitItem;
  viewModel: FrameHistoryViewModel;
}): ReactElement {
  const name = viewModel.names[item.visit.player];
  const markableBreak = useMarkableBreak(
    viewModel.match,
    getVisitBreak(item.frameNumber, item.visit),
  );
  return (
    <ListGroupItem index={item.rowIndex} count={item.rowCount}>
      <View testID={`visit-${item.key}`} style={styles.visit}>
        <View style={styles.summary}>
          <Avatar name={name} size={AVATAR_SIZE} />
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            style={styles.scoresAfter}>
            {formatScore(item.scoresAfter)}
          </Text>
          {markableBreak && (
            <View style={styles.points}>
              <Text variant="headline" color="gold">
                {markableBreak.points}
              </Text>
              <NotableToggle
                testID={`notable-${item.key}`}
                {...markableBreak}
              />
            </View>
          )}
        </View>
        <VisitShots item={item} viewModel={viewModel} />
      </View>
    </ListGroupItem>
  );
}

const styles = StyleSheet.create({
  visit: {paddingTop: 2, paddingBottom: 6, paddingHorizontal: spacing.lg},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  name: {flexShrink: 1},
  scoresAfter: {flexGrow: 1, flexShrink: 0},
  points: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
  },
});
