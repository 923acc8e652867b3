import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {BallCounts} from 'components/BallCounts';
import {Icon} from 'components/Icon';
import {ListRow, type ListRowProps} from 'components/ListRow';
import {Text} from 'components/Text';
import type {Break} from 'domain/record/types';
import {useTranslation} from 'i18n';
import {joinDetails} from 'i18n/format';
import {colors, radii, sizes, spacing} from 'theme';

export interface BreakRowProps extends Pick<
  ListRowProps,
  'title' | 'trailing' | 'action' | 'onPress'
> {
  value: Pick<Break, 'points' | 'notable' | 'ballCounts'>;
  details: string;
  note?: string;
}

/** A break's points and balls, in the record or in a match. */
export function BreakRow({
  value,
  details,
  note,
  action,
  ...rowProps
}: BreakRowProps): ReactElement {
  const {t} = useTranslation();
  const {points, notable, ballCounts} = value;
  return (
    <ListRow
      testID="break-row"
      leading={
        <View
          accessible
          role="img"
          aria-label={joinDetails([
            t('record.breaks.description', {points}),
            notable && t('record.notable'),
          ])}
          style={styles.tile}>
          <Text variant="headline" color="gold" allowFontScaling={false}>
            {points}
          </Text>
          {notable && (
            <View style={styles.star}>
              <Icon name="star" size={16} color="gold" />
            </View>
          )}
        </View>
      }
      subtitle={
        <>
          {details ? (
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
          ) : null}
          {note ? (
            <Text variant="caption" color="textMuted" numberOfLines={3}>
              {note}
            </Text>
          ) : null}
          {ballCounts && (
            <BallCounts
              counts={ballCounts}
              ballSize={18}
              style={styles.balls}
            />
          )}
        </>
      }
      action={action && <View style={styles.action}>{action}</View>}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.control,
    height: sizes.touchTarget,
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.goldTint,
  },
  star: {position: 'absolute', top: -6, right: -5},
  balls: {marginTop: 6},
  // Aligns the icon, not its touch target, with the card's padding.
  action: {marginLeft: -spacing.sm, marginRight: -spacing.md},
});
