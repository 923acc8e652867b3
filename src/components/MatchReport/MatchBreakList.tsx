import type {ReactElement} from 'react';
import {BreakRow, type BreakRowProps} from 'components/BreakRow';
import {ListGroup} from 'components/ListGroup';
import {SectionLabel} from 'components/SectionLabel';
import type {SignificantBreak} from 'domain/record/matchReport';
import type {MatchSummary} from 'domain/record/types';
import {getPlayerNames} from 'domain/scoring';
import {useTranslation} from 'i18n';

interface MatchBreakListProps {
  match: MatchSummary;
  breaks: SignificantBreak[];
  /** Supplies what the screen adds to a break's row. */
  getRowProps: (
    matchBreak: SignificantBreak,
  ) => Pick<BreakRowProps, 'note' | 'action'>;
}

export function MatchBreakList({
  match,
  breaks,
  getRowProps,
}: MatchBreakListProps): ReactElement | null {
  const {t} = useTranslation();
  if (breaks.length === 0) {
    return null;
  }
  const names = getPlayerNames(match);
  return (
    <>
      <SectionLabel>{t('record.sections.breaks')}</SectionLabel>
      <ListGroup>
        {breaks.map(matchBreak => (
          <BreakRow
            key={`${matchBreak.frameNumber}:${matchBreak.shotIndex}`}
            value={matchBreak}
            title={names[matchBreak.player]}
            details={t('common.frameNumber', {number: matchBreak.frameNumber})}
            {...getRowProps(matchBreak)}
          />
        ))}
      </ListGroup>
    </>
  );
}
