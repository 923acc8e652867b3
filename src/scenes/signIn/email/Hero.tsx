import type {ReactElement} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Wordmark} from 'components/Wordmark';
import {useTranslation} from 'i18n';
import {sizes, spacing} from 'theme';
import {styles} from '../styles';
import {SnookerTable} from './SnookerTable';

const MAX_TABLE_WIDTH = 400;
const CONDENSED_TABLE_WIDTH = 250;

const FEATURES = [
  {name: 'voice', icon: 'volume-high'},
  {name: 'record', icon: 'trophy-outline'},
  {name: 'community', icon: 'map-marker-outline'},
] as const;

/** `isCondensed` leaves space for a header or a banner on a short screen. */
export function Hero({isCondensed}: {isCondensed: boolean}): ReactElement {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const isShortScreen = height < sizes.compactHeight;
  const maxTableWidth =
    isShortScreen && isCondensed ? CONDENSED_TABLE_WIDTH : MAX_TABLE_WIDTH;

  return (
    <View style={styles.hero}>
      <SnookerTable width={Math.min(width - 2 * spacing.lg, maxTableWidth)} />
      <View aria-hidden style={styles.call}>
        <Icon name="volume-high" size={18} color="gold" />
        <Text variant="captionStrong" color="gold" allowFontScaling={false}>
          {t('account.signIn.sampleCall')}
        </Text>
      </View>
      <View accessible role="heading">
        <Wordmark variant="display" />
      </View>
      <Text color="textMuted" align="center">
        {t('account.signIn.tagline')}
      </Text>
      {!isShortScreen && !isCondensed && (
        <View style={styles.features}>
          {FEATURES.map(({name, icon}) => (
            <View key={name} style={styles.feature}>
              <Icon name={icon} color="gold" />
              <Text variant="caption" color="textSecondary" align="center">
                {t(`account.signIn.features.${name}`)}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}
