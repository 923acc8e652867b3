import {useRef, useState, type ComponentType, type ReactElement} from 'react';
import {Sheet} from 'components/Sheet';
import type {Shot} from 'domain/scoring';
import {useTranslation} from 'i18n';
import {useScoreboardLayout} from '../layout';
import type {ViewModelProps} from '../useScoreboardViewModel';
import {EditRemainingForm} from './EditRemainingForm';
import {EndFrameForm} from './EndFrameForm';
import {EnterBreakForm} from './EnterBreakForm';
import type {ShotFormProps} from './types';

const SHEETS = [
  {kind: 'editTable', testID: 'edit-remaining-sheet', Form: EditRemainingForm},
  {kind: 'enteredBreak', testID: 'enter-break-sheet', Form: EnterBreakForm},
  {kind: 'endFrame', testID: 'end-frame-sheet', Form: EndFrameForm},
] as const;

interface SheetContentProps extends ViewModelProps {
  Form: ComponentType<ShotFormProps>;
  isLandscape: boolean;
}

function SheetContent({viewModel, Form, isLandscape}: SheetContentProps) {
  // The form keeps showing the frame before its shot while the sheet closes.
  const [frameAtOpening] = useState(viewModel.frame);
  // Validation is asynchronous, so a double tap submits the form twice.
  const isSubmitted = useRef(false);

  function submitShot(shot: Shot) {
    if (!isSubmitted.current) {
      isSubmitted.current = true;
      viewModel.setVisibleSheet(null);
      viewModel.playShot(shot);
    }
  }

  return (
    <Form
      frame={frameAtOpening}
      names={viewModel.names}
      redsStart={viewModel.match.redsStart}
      isLandscape={isLandscape}
      onSubmit={submitShot}
    />
  );
}

export function ScoreboardSheets({viewModel}: ViewModelProps): ReactElement {
  const {t} = useTranslation();
  const isLandscape = useScoreboardLayout().variant === 'landscape';
  return (
    <>
      {SHEETS.map(({kind, testID, Form}) => (
        <Sheet
          key={kind}
          testID={testID}
          title={t(`scoreboard.shots.${kind}`)}
          visible={viewModel.visibleSheet === kind}
          isWide={isLandscape}
          onClose={() => viewModel.setVisibleSheet(null)}>
          <SheetContent
            viewModel={viewModel}
            Form={Form}
            isLandscape={isLandscape}
          />
        </Sheet>
      ))}
    </>
  );
}
