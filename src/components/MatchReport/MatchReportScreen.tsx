import {useMemo, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {BreakRow, type BreakRowProps} from 'components/BreakRow';
import {GroupedList, type RowGroup} from 'components/GroupedList';
import {Screen} from 'components/Screen';
import type {SignificantBreak} from 'domain/record/matchReport';
import type {Frame, PerPlayer} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {spacing} from 'theme';
import {FrameLead} from './FrameLead';

type ReportRow =
  | {type: 'break'; key: string; matchBreak: SignificantBreak}
  | {type: 'lead'; key: string; frame: Frame};

function listRowGroups(
  breaks: SignificantBreak[] = [],
  chartFrames: Frame[] = [],
): RowGroup<ReportRow>[] {
  return [
    {
      labelKey: 'record.sections.breaks',
      rows: breaks.map(matchBreak => ({
        type: 'break',
        key: `break-${matchBreak.frameNumber}-${matchBreak.shotIndex}`,
        matchBreak,
      })),
    },
    {
      labelKey: 'record.match.leadByFrame',
      rows: chartFrames.map(frame => ({
        type: 'lead',
        key: `lead-${frame.number}`,
        frame,
      })),
    },
  ];
}

interface MatchReportScreenProps {
  testID: string;
  header: ReactNode;
  footer?: ReactNode;
  names: PerPlayer<string>;
  breaks?: SignificantBreak[];
  /** Supplies what the scene adds to a break's row. */
  getBreakRowProps: (
    matchBreak: SignificantBreak,
  ) => Pick<BreakRowProps, 'note' | 'action'>;
  /** The frames that get a lead chart. */
  chartFrames?: Frame[];
  /** Shown above the breaks. */
  children: ReactNode;
}

/** A screen about one match, whose breaks and lead charts are virtualised. */
export function MatchReportScreen({
  names,
  breaks,
  getBreakRowProps,
  chartFrames,
  children,
  ...screenProps
}: MatchReportScreenProps): ReactElement {
  const {t} = useTranslation();
  const groups = useMemo(
    () => listRowGroups(breaks, chartFrames),
    [breaks, chartFrames],
  );

  function renderRow(row: ReportRow) {
    if (row.type === 'lead') {
      return <FrameLead frame={row.frame} names={names} />;
    }
    const {matchBreak} = row;
    return (
      <BreakRow
        value={matchBreak}
        title={names[matchBreak.player]}
        details={t('common.frameNumber', {number: matchBreak.frameNumber})}
        {...getBreakRowProps(matchBreak)}
      />
    );
  }

  return (
    <Screen scroll={false} contentStyle={styles.listContainer} {...screenProps}>
      <GroupedList
        groups={groups}
        renderRow={renderRow}
        ListHeaderComponent={<View style={styles.overview}>{children}</View>}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listContainer: {paddingTop: 0, paddingHorizontal: 0},
  overview: {gap: spacing.md, paddingVertical: spacing.md},
});
