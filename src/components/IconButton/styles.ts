import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from 'theme';

export const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  raised: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.raised,
  },
});
