import type {ReactElement} from 'react';
import {Button} from 'components/Button';
import {ChipGroup} from 'components/ChipGroup';
import {Screen} from 'components/Screen';
import {Skeleton, SkeletonList} from 'components/Skeleton';
import {TabHeader} from 'components/TabHeader';
import {useTranslation} from 'i18n';
import {RecordList} from './list/RecordList';
import {NoBreaksState} from './parts/emptyStates';
import {styles} from './styles';
import {SyncNotices} from './sync/SyncNotices';
import {
  RECORD_SECTIONS,
  useRecordViewModel,
  type RecordViewModel,
} from './useRecordViewModel';

function EmptyRecordScreen({viewModel}: {viewModel: RecordViewModel}) {
  const {t} = useTranslation();
  return (
    <Screen
      testID="record"
      header={<TabHeader title={t('common.tabs.record')} />}
      refreshing={viewModel.isRefreshing}
      onRefresh={viewModel.canRefresh ? viewModel.refreshRecord : undefined}>
      <SyncNotices />
      {viewModel.isLoading ? (
        <>
          <Skeleton height={108} />
          <Skeleton height={70} />
          <SkeletonList />
        </>
      ) : (
        <NoBreaksState />
      )}
    </Screen>
  );
}

export function RecordScene(): ReactElement {
  const {t} = useTranslation();
  const viewModel = useRecordViewModel();

  if (viewModel.isEmpty) {
    return <EmptyRecordScreen viewModel={viewModel} />;
  }

  const header = (
    <>
      <TabHeader
        title={t('common.tabs.record')}
        actions={
          <Button
            testID="add-break"
            size="medium"
            icon="plus"
            label={t('record.addBreak')}
            onPress={viewModel.addBreak}
          />
        }
      />
      <ChipGroup
        hideLabel
        label={t('record.sections.label')}
        options={RECORD_SECTIONS.map(value => ({
          value,
          label: t(`record.sections.${value}`),
          testID: `section-${value}`,
        }))}
        value={viewModel.section}
        onChange={viewModel.setSection}
      />
    </>
  );

  return (
    <Screen
      testID="record"
      scroll={false}
      header={header}
      contentStyle={styles.listContainer}>
      <RecordList key={viewModel.section} viewModel={viewModel} />
    </Screen>
  );
}
