import {useState, type ReactElement, type ReactNode} from 'react';
import {Button} from 'components/Button';
import {useTranslation} from 'i18n';

const PAGE_SIZE = 25;

interface ExpandableListProps<Row> {
  rows: readonly Row[];
  initialRowCount?: number;
  children: (visibleRows: Row[]) => ReactNode;
}

/** Limits a section that is not virtualised to its first rows and a "Show more" button. */
export function ExpandableList<Row>({
  rows,
  initialRowCount = 5,
  children,
}: ExpandableListProps<Row>): ReactElement {
  const {t} = useTranslation();
  const [rowCount, setRowCount] = useState(initialRowCount);
  return (
    <>
      {children(rows.slice(0, rowCount))}
      {rowCount < rows.length && (
        <Button
          testID="show-more"
          size="medium"
          label={t('common.showMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
