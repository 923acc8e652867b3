import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Badge} from 'components/Badge';
import {Icon, type IconName} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {useTranslation, type TranslationKey} from 'i18n';
import {colors, sizes, spacing} from 'theme';
import type {HomeTabParamList} from './routes';

type TabName = keyof HomeTabParamList;

const TABS: Record<
  TabName,
  {icon: IconName; labelKey: TranslationKey; testID: string}
> = {
  Play: {
    icon: 'billiards-rack',
    labelKey: 'common.tabs.play',
    testID: 'tab-play',
  },
  Record: {
    icon: 'trophy-outline',
    labelKey: 'common.tabs.record',
    testID: 'tab-record',
  },
  Venues: {
    icon: 'map-marker-outline',
    labelKey: 'common.tabs.venues',
    testID: 'tab-venues',
  },
  Players: {
    icon: 'account-group-outline',
    labelKey: 'common.tabs.players',
    testID: 'tab-players',
  },
  Inbox: {
    icon: 'message-outline',
    labelKey: 'common.tabs.inbox',
    testID: 'tab-inbox',
  },
};

interface TabProps {
  name: TabName;
  isSelected: boolean;
  badge?: string | number;
  onPress: () => void;
}

function Tab({name, isSelected, badge, onPress}: TabProps) {
  const {t} = useTranslation();
  const {icon, labelKey, testID} = TABS[name];
  const label = t(labelKey);
  const color = isSelected ? 'alert' : 'textSecondary';
  return (
    <Touchable
      testID={testID}
      role="tab"
      aria-selected={isSelected}
      aria-label={badge ? t('common.tabs.withBadge', {label, badge}) : label}
      onPress={onPress}
      style={styles.tab}>
      <Icon name={icon} size={26} color={color} />
      <Text
        variant="tag"
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      {badge ? (
        <Badge testID={`${testID}-badge`} label={badge} style={styles.badge} />
      ) : null}
    </Touchable>
  );
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  function selectTab({key, name}: {key: string; name: string}) {
    const event = navigation.emit({
      type: 'tabPress',
      target: key,
      canPreventDefault: true,
    });
    if (!event.defaultPrevented) {
      navigation.navigate(name);
    }
  }

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {paddingBottom: Math.max(insets.bottom, spacing.sm)},
      ]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          badge={descriptors[route.key].options.tabBarBadge}
          onPress={() => selectTab(route)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.control,
    paddingTop: spacing.sm,
  },
  badge: {
    position: 'absolute',
    top: 3,
    left: '54%',
    paddingVertical: 1,
    paddingHorizontal: 5,
  },
});
