import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from 'theme';

const BUBBLE_TAIL_RADIUS = 6;

export const styles = StyleSheet.create({
  title: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  titleText: {flexShrink: 1},

  listScreen: {paddingTop: 0},
  skeleton: {flex: 1, justifyContent: 'flex-end', gap: spacing.md},
  ownSkeleton: {alignItems: 'flex-end'},
  olderSpinner: {padding: spacing.lg},
  day: {paddingTop: spacing.lg, paddingBottom: spacing.sm},
  card: {paddingVertical: 6},

  message: {maxWidth: '84%', paddingVertical: 2},
  ownMessage: {alignSelf: 'flex-end', alignItems: 'flex-end'},
  receivedMessage: {alignSelf: 'flex-start', alignItems: 'flex-start'},
  menuTrigger: {maxWidth: '100%'},
  bubble: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  own: {
    borderBottomRightRadius: BUBBLE_TAIL_RADIUS,
    borderColor: colors.accent,
    backgroundColor: colors.accent,
  },
  unsent: {
    borderBottomRightRadius: BUBBLE_TAIL_RADIUS,
    borderColor: colors.alertBorder,
    backgroundColor: colors.accentTint,
  },
  received: {
    borderBottomLeftRadius: BUBBLE_TAIL_RADIUS,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  failureText: {padding: spacing.xs},
  failureActions: {
    flexDirection: 'row',
    gap: spacing.xs,
    paddingBottom: spacing.xs,
  },

  composer: {flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm},
  composerField: {flex: 1},
  composerInput: {minHeight: 0, maxHeight: 132},
  sendButton: {borderColor: colors.accent, backgroundColor: colors.accent},
});
