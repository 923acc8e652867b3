import type {ReactElement} from 'react';
import {IconButton} from 'components/IconButton';
import {useToast} from 'components/Toast';
import type {MatchReport} from 'domain/record/matchReport';
import {formatShareText, type ShareLabels} from 'domain/record/shareText';
import type {MatchSummary} from 'domain/record/types';
import {useTranslation, type Language, type Translate} from 'i18n';
import {formatFullDate, joinDetails} from 'i18n/format';
import {useServices} from 'services/context';
import {formatMatchSetup} from './formatMatchSetup';

function getShareLabels(
  match: MatchSummary,
  t: Translate,
  language: Language,
): ShareLabels {
  return {
    details: [
      joinDetails([formatFullDate(match.endedAt, language), match.venueName]),
      joinDetails([
        formatMatchSetup(match, t),
        match.status === 'abandoned' && t('record.match.unfinished'),
      ]),
    ],
    formatFrame: number => t('common.frameNumber', {number}),
    unfinishedFrame: t('record.match.unfinishedFrame'),
    signature: t('record.match.shareSignature'),
  };
}

interface ShareMatchButtonProps {
  match: MatchSummary;
  report: MatchReport;
}

/** Opens the system share sheet with the match as text. */
export function ShareMatchButton({
  match,
  report,
}: ShareMatchButtonProps): ReactElement {
  const {t, language} = useTranslation();
  const {sharing} = useServices();
  const showToast = useToast();

  async function shareMatch() {
    const text = formatShareText(
      match,
      report,
      getShareLabels(match, t, language),
    );
    try {
      await sharing.shareText(text);
    } catch {
      showToast(t('record.match.shareFailed'), 'error');
    }
  }

  return (
    <IconButton
      testID="share-match"
      icon="share-variant-outline"
      label={t('record.match.share')}
      onPress={shareMatch}
    />
  );
}
