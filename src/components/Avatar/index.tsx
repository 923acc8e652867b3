import type {ReactElement} from 'react';
import {StyleSheet, Text, View} from 'react-native';
import {Icon} from 'components/Icon';
import {avatarColors, fonts, radii} from 'theme';

/** "Sam R" gives "SR", and "Jo" gives "JO". */
function getInitials(name: string): string {
  const words = name
    .trim()
    .split(/\s+/)
    .map(word => [...word]);
  const letters =
    words.length > 1
      ? [words[0][0], words[words.length - 1][0]]
      : words[0].slice(0, 2);
  return letters.join('').toUpperCase();
}

function getPalette(name: string) {
  const hash = [...name].reduce((sum, letter) => sum + letter.charCodeAt(0), 0);
  return avatarColors[hash % avatarColors.length];
}

export function Avatar({
  name,
  size = 44,
}: {
  name: string;
  size?: number;
}): ReactElement {
  const initials = getInitials(name);
  const palette = getPalette(name);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {width: size, height: size, backgroundColor: palette.background},
      ]}>
      {initials === '' ? (
        <Icon name="account" size={size * 0.6} color="textMuted" />
      ) : (
        <Text
          allowFontScaling={false}
          style={[
            styles.initials,
            {color: palette.text, fontSize: size * 0.36},
          ]}>
          {initials}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  initials: {fontFamily: fonts.black},
});
