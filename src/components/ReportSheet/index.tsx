import {
  createContext,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import {Sheet} from 'components/Sheet';
import {useTranslation} from 'i18n';
import type {MenuAction} from 'services/components';
import {ReportForm, type ReportSubject} from './ReportForm';

const OpenReportContext = createContext<(subject: ReportSubject) => void>(
  () => {
    throw new Error(
      'useReportAction() requires a ReportSheetProvider ancestor.',
    );
  },
);

export function ReportSheetProvider({
  children,
}: PropsWithChildren): ReactElement {
  const {t} = useTranslation();
  // `subject` stays set while the sheet closes.
  const [subject, setSubject] = useState<ReportSubject>();
  const [isOpen, setIsOpen] = useState(false);
  const [draftComments] = useState(() => new Map<string, string>());
  const closeSheet = () => setIsOpen(false);
  const openSheet = useCallback((newSubject: ReportSubject) => {
    setSubject(newSubject);
    setIsOpen(true);
  }, []);

  return (
    <OpenReportContext value={openSheet}>
      {children}
      {subject && (
        <Sheet
          testID="report-sheet"
          visible={isOpen}
          title={t(`community.report.titles.${subject.subjectType}`)}
          onClose={closeSheet}>
          <ReportForm
            key={subject.subjectId}
            subject={subject}
            draftComments={draftComments}
            onSent={closeSheet}
          />
        </Sheet>
      )}
    </OpenReportContext>
  );
}

/** Returns the menu action that opens the report sheet for a subject. */
export function useReportAction(
  subjectType: ReportSubject['subjectType'],
  subjectId: string,
): MenuAction {
  const {t} = useTranslation();
  const openSheet = useContext(OpenReportContext);
  return {
    id: 'report',
    title: t(`community.report.titles.${subjectType}`),
    onPress: () => openSheet({subjectType, subjectId}),
  };
}
