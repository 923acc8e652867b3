import {StyleSheet} from 'react-native';
import {sizes} from 'theme';

export const styles = StyleSheet.create({
  marker: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
