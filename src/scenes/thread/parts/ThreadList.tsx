import {FlashList, type FlashListRef} from '@shopify/flash-list';
import type {ReactElement, Ref} from 'react';
import {ActivityIndicator, View} from 'react-native';
import {InviteCard} from 'components/InviteCard';
import {SharedResultCard} from 'components/SharedResultCard';
import {Text} from 'components/Text';
import type {Paging} from 'data/api/paging';
import {useTranslation} from 'i18n';
import {formatRelativeDay} from 'i18n/format';
import {colors} from 'theme';
import {styles} from '../styles';
import type {ThreadItem} from '../threadItems';
import {MessageRow} from './MessageRow';
import {UnsentMessageRow} from './UnsentMessageRow';

/** Starts at the newest item, and follows new ones unless the user has scrolled up. */
const SCROLL_ANCHORING = {
  startRenderingFromBottom: true,
  autoscrollToBottomThreshold: 0.2,
};

function ThreadRow({item}: {item: ThreadItem}) {
  const {language} = useTranslation();
  switch (item.kind) {
    case 'day':
      return (
        <Text
          role="heading"
          variant="label"
          color="textSecondary"
          align="center"
          style={styles.day}>
          {formatRelativeDay(item.time, language)}
        </Text>
      );
    case 'message':
      return <MessageRow message={item.message} hasCaption={item.hasCaption} />;
    case 'unsent':
      return <UnsentMessageRow message={item.message} />;
    // The cards have state, which `key` resets when FlashList recycles the row.
    case 'invite':
      return (
        <View key={item.key} style={styles.card}>
          <InviteCard invite={item.invite} context="thread" />
        </View>
      );
    case 'result':
      return (
        <View key={item.key} style={styles.card}>
          <SharedResultCard result={item.result} />
        </View>
      );
  }
}

interface ThreadListProps {
  items: ThreadItem[];
  paging: Paging;
  ref: Ref<FlashListRef<ThreadItem>>;
}

export function ThreadList({
  items,
  paging,
  ref,
}: ThreadListProps): ReactElement {
  const {t} = useTranslation();
  return (
    <FlashList
      ref={ref}
      testID="thread-list"
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={({item}) => <ThreadRow item={item} />}
      ListHeaderComponent={
        paging.hasMore ? (
          <ActivityIndicator
            aria-label={t('common.loading')}
            color={colors.textSecondary}
            style={styles.olderSpinner}
          />
        ) : null
      }
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      showsVerticalScrollIndicator={false}
      onStartReached={paging.loadMore}
    />
  );
}
