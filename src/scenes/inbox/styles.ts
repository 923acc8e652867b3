import {StyleSheet} from 'react-native';
import {colors, radii, sizes} from 'theme';

export const styles = StyleSheet.create({
  dateTile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.neutralTint,
  },
  acceptedDateTile: {backgroundColor: colors.accentTint},
  dayOfMonth: {lineHeight: 19},
});
