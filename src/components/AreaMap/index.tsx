import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {StyleSheet, View} from 'react-native';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {selectIsOnline} from 'data/redux/device';
import {useAppSelector} from 'data/redux/hooks';
import {useTranslation} from 'i18n';
import type {MapViewProps} from 'services/components';
import {useServices} from 'services/context';
import {colors, radii, spacing} from 'theme';

interface AreaMapProps extends Omit<MapViewProps, 'label' | 'onUnavailable'> {
  height: number;
  onAvailabilityChange?: (isAvailable: boolean) => void;
  /** Controls that are drawn over the map. */
  children?: ReactNode;
}

function MapOrNotice({
  height,
  onAvailabilityChange,
  children,
  ...mapProps
}: AreaMapProps) {
  const {t} = useTranslation();
  const {MapView} = useServices().components;
  const [isAvailable, setIsAvailable] = useState(true);
  const handleUnavailable = useCallback(() => setIsAvailable(false), []);

  useEffect(() => {
    onAvailabilityChange?.(isAvailable);
  }, [isAvailable, onAvailabilityChange]);

  if (!isAvailable) {
    return (
      <View testID="map-notice" style={[styles.frame, styles.notice]}>
        <Icon name="map-marker-off-outline" color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.noticeText}>
          {t('venues.map.unavailable')}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.frame, {height}]}>
      <MapView
        label={t('venues.map.label')}
        onUnavailable={handleUnavailable}
        {...mapProps}
      />
      {children}
    </View>
  );
}

/** The framed map, or a notice if it cannot load. A connectivity change retries it. */
export function AreaMap(props: AreaMapProps): ReactElement {
  const isOnline = useAppSelector(selectIsOnline);
  return <MapOrNotice key={String(isOnline)} {...props} />;
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.mapGround,
  },
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  noticeText: {flexShrink: 1},
});
