import {StyleSheet} from 'react-native';
import {colors, radii, shadows, spacing} from 'theme';

export const styles = StyleSheet.create({
  emailContent: {paddingBottom: 0},
  hero: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
  table: {borderRadius: radii.lg, boxShadow: shadows.cloth},
  tableDrawing: {position: 'absolute'},
  call: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: -22,
    marginBottom: spacing.sm,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.goldBorder,
    backgroundColor: colors.card,
  },
  features: {flexDirection: 'row', gap: spacing.lg, marginTop: spacing.xl},
  feature: {flexShrink: 1, width: 96, alignItems: 'center', gap: spacing.xs},
  form: {gap: spacing.md},
  aboutLink: {marginVertical: -spacing.sm},

  codeIntroduction: {gap: spacing.xs, paddingVertical: spacing.md},
  cells: {flexDirection: 'row', gap: spacing.sm},
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
  activeCell: {borderColor: colors.gold},
  invalidCell: {borderColor: colors.alert},
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  codeInput: {opacity: 0.02, color: colors.transparent},
});
