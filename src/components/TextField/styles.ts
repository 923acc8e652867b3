import {StyleSheet} from 'react-native';
import {colors, fonts, radii, sizes, spacing} from 'theme';

const INPUT_PADDING = 14;

export const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingRight: spacing.xs,
    borderRadius: radii.sm,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
  focused: {borderColor: colors.textSecondary},
  invalid: {borderColor: colors.alert},
  icon: {paddingLeft: INPUT_PADDING},
  input: {
    flex: 1,
    minWidth: 0,
    padding: INPUT_PADDING,
    color: colors.text,
    fontFamily: fonts.semiBold,
    fontSize: 16,
    // The box's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
});
