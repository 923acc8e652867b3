import {StyleSheet} from 'react-native';
import {colors, sizes, spacing} from 'theme';

export const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  column: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
  header: {zIndex: 1, gap: spacing.md, paddingHorizontal: spacing.lg},
  content: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  scrollContainer: {flexGrow: 1},
  scrollContent: {flexGrow: 1, paddingBottom: spacing.lg},
  fixedContent: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
