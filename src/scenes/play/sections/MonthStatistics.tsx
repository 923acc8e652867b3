import {memo} from 'react';
import {SectionLabel} from 'components/SectionLabel';
import {StatRow} from 'components/StatRow';
import {useAppSelector} from 'data/redux/hooks';
import {selectMonthStatistics} from 'data/redux/statistics';
import {getCurrentMonth} from 'domain/record/calendar';
import {useTranslation} from 'i18n';

/** Memoised for the same reason as RecentOpponents. */
export const MonthStatistics = memo(() => {
  const {t} = useTranslation();
  const {won, lost, highestBreak} = useAppSelector(state =>
    selectMonthStatistics(state, getCurrentMonth()),
  );
  return (
    <>
      <SectionLabel>{t('play.month.title')}</SectionLabel>
      <StatRow
        stats={[
          {label: t('play.month.won'), value: won, testID: 'month-won'},
          {label: t('play.month.lost'), value: lost, testID: 'month-lost'},
          {
            label: t('play.month.highestBreak'),
            value: highestBreak,
            color: 'gold',
            testID: 'month-highest-break',
          },
        ]}
      />
    </>
  );
});
