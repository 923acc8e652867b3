import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Ball} from 'components/Ball';
import {Text} from 'components/Text';
import {useTranslation} from 'i18n';
import {spacing} from 'theme';

const RULES = [
  {ball: 1, name: 'respect'},
  {ball: 2, name: 'topic'},
  {ball: 3, name: 'honesty'},
  {ball: 4, name: 'safety'},
] as const;

export function RuleList(): ReactElement {
  const {t} = useTranslation();
  return (
    <View testID="rule-list" style={styles.list}>
      {RULES.map(({ball, name}) => (
        <View key={name} accessible style={styles.rule}>
          <Ball value={ball} size={36} label={ball} />
          <View style={styles.texts}>
            <Text variant="rowTitle">{t(`community.rules.${name}.title`)}</Text>
            <Text variant="caption" color="textSecondary">
              {t(`community.rules.${name}.text`)}
            </Text>
          </View>
        </View>
      ))}
      <Text variant="caption" color="textMuted">
        {t('community.rules.enforcement')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.lg, paddingVertical: spacing.xs},
  rule: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  texts: {flex: 1},
});
