import {useNavigation} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {Header} from 'components/Header';
import {Screen} from 'components/Screen';
import {Text} from 'components/Text';
import {selectActiveMatch, selectMatchState} from 'data/redux/activeMatch';
import {useAppSelector} from 'data/redux/hooks';
import type {ActiveMatch} from 'domain/record/types';
import type {Frame} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {CorrectionSheet} from './parts/CorrectionSheet';
import {FrameHeading} from './parts/FrameHeading';
import {VisitRow} from './parts/VisitRow';
import {styles} from './styles';
import {useFrameHistoryViewModel} from './useFrameHistoryViewModel';

function HistoryList({match, frames}: {match: ActiveMatch; frames: Frame[]}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const viewModel = useFrameHistoryViewModel(match, frames);

  if (viewModel.items.length === 0) {
    return (
      <EmptyState
        title={t('scoreboard.history.emptyTitle')}
        message={t('scoreboard.history.emptyMessage')}>
        <Button
          variant="accent"
          label={t('scoreboard.history.emptyAction')}
          onPress={() => navigation.goBack()}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <FlashList
        data={viewModel.items}
        keyExtractor={item => item.key}
        getItemType={item => item.type}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <Text
            variant="caption"
            color="textSecondary"
            align="center"
            style={styles.hint}>
            {t('scoreboard.history.hint')}
          </Text>
        }
        renderItem={({item}) =>
          item.type === 'frame' ? (
            <FrameHeading frame={item.frame} names={viewModel.names} />
          ) : (
            <VisitRow item={item} viewModel={viewModel} />
          )
        }
      />
      <CorrectionSheet viewModel={viewModel} />
    </>
  );
}

export function FrameHistoryScene(): ReactElement {
  const {t} = useTranslation();
  const match = useAppSelector(selectActiveMatch);
  const matchState = useAppSelector(selectMatchState);
  return (
    <Screen
      testID="frame-history"
      scroll={false}
      header={<Header title={t('scoreboard.history.title')} />}>
      {match && matchState && (
        <HistoryList match={match} frames={matchState.frames} />
      )}
    </Screen>
  );
}
