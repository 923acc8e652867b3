import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from 'theme';

export const styles = StyleSheet.create({
  pin: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: colors.clothShade,
  },
});
