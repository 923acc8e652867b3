import {useState} from 'react';
import {useToast} from 'components/Toast';
import {useAppSelector} from 'data/redux/hooks';
import {selectPlayerRecord} from 'data/redux/statistics';
import {createCsvFiles} from 'domain/record/csvExport';
import {isRecordEmpty} from 'domain/record/statistics';
import {useTranslation} from 'i18n';
import {useServices} from 'services/context';

interface RecordExport {
  /** False while the record is empty. */
  canExport: boolean;
  isExporting: boolean;
  /** Opens the share sheet with the CSV files, and reports a failure itself. */
  exportRecord: () => Promise<void>;
}

export function useRecordExport(): RecordExport {
  const {t} = useTranslation();
  const {sharing} = useServices();
  const showToast = useToast();
  const record = useAppSelector(selectPlayerRecord);
  const [isExporting, setIsExporting] = useState(false);

  async function exportRecord() {
    const files = createCsvFiles(record).map(file => ({
      ...file,
      mimeType: 'text/csv',
    }));
    setIsExporting(true);
    try {
      await sharing.shareFiles(files);
    } catch {
      showToast(t('record.exportFailed'), 'error');
    } finally {
      setIsExporting(false);
    }
  }

  return {canExport: !isRecordEmpty(record), isExporting, exportRecord};
}
