import {StyleSheet} from 'react-native';
import {colors, radii, spacing} from 'theme';

export const styles = StyleSheet.create({
  profileCard: {alignItems: 'center', gap: spacing.xs},
  avatarRing: {
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.clothLine,
  },
  name: {fontSize: 25, lineHeight: 32, maxWidth: '100%'},
  badge: {marginTop: spacing.xs, backgroundColor: colors.clothShade},
  breakCard: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 72,
    paddingVertical: spacing.sm,
  },
  breakLabel: {flex: 1, marginHorizontal: spacing.md},
});
