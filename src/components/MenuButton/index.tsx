import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Icon} from 'components/Icon';
import {styles} from 'components/IconButton/styles';
import {useTranslation} from 'i18n';
import type {MenuAction} from 'services/components';
import {useServices} from 'services/context';

interface MenuButtonProps {
  actions: MenuAction[];
  label?: string;
  testID?: string;
}

/** The three-dot button that opens the platform's menu. */
export function MenuButton({
  actions,
  label,
  testID,
}: MenuButtonProps): ReactElement {
  const {t} = useTranslation();
  const {OverflowMenu} = useServices().components;
  return (
    <OverflowMenu
      label={label ?? t('common.more')}
      actions={actions}
      testID={testID}>
      <View style={styles.target}>
        <Icon name="dots-vertical" size={24} />
      </View>
    </OverflowMenu>
  );
}
