import type {ReactElement} from 'react';
import {ChipGroup} from 'components/ChipGroup';
import {ColourPicker} from 'components/ColourPicker';
import {Field} from 'components/Field';
import {Sheet} from 'components/Sheet';
import {FOUL_VALUES, type CorrectableShot} from 'domain/scoring';
import {useTranslation} from 'i18n';
import type {
  CorrectionDraft,
  FrameHistoryViewModel,
} from '../useFrameHistoryViewModel';

interface ReplacementPickerProps {
  label: string;
  draft: CorrectionDraft;
  onPick: (replacement: CorrectableShot) => void;
}

function ReplacementPicker({
  label,
  draft: {shot, options},
  onPick,
}: ReplacementPickerProps) {
  const {t} = useTranslation();
  const legalValues = options.map(option => option.value);
  return shot.kind === 'pot' ? (
    <ColourPicker
      testID="correct-to"
      label={label}
      options={legalValues}
      value={shot.value}
      getOptionLabel={value => t(`common.balls.${value}`)}
      onChange={value => onPick({kind: 'pot', value})}
    />
  ) : (
    <ChipGroup
      label={label}
      hideLabel
      options={FOUL_VALUES.map(value => ({
        value,
        label: String(value),
        disabled: !legalValues.includes(value),
        testID: `correct-to-${value}`,
      }))}
      value={shot.value}
      onChange={value => onPick({kind: 'foul', value})}
    />
  );
}

export function CorrectionSheet({
  viewModel,
}: {
  viewModel: FrameHistoryViewModel;
}): ReactElement {
  const {t} = useTranslation();
  const draft = viewModel.correction;
  const title = t(
    draft?.shot.kind === 'foul'
      ? 'scoreboard.correction.foulTitle'
      : 'scoreboard.correction.potTitle',
  );
  return (
    <Sheet
      testID="correction-sheet"
      title={title}
      visible={viewModel.isCorrectionOpen}
      onClose={viewModel.closeCorrection}>
      {draft && (
        <Field hint={t('scoreboard.correction.hint')} error={draft.error}>
          <ReplacementPicker
            label={title}
            draft={draft}
            onPick={replacement =>
              viewModel.submitCorrection(draft, replacement)
            }
          />
        </Field>
      )}
    </Sheet>
  );
}
