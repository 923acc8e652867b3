import {useState, type ReactElement, type ReactNode} from 'react';
import {ListRow, type ListRowProps} from 'components/ListRow';
import {Sheet} from 'components/Sheet';

interface SheetRowProps extends Omit<ListRowProps, 'onPress'> {
  /** Defaults to the row's title. */
  sheetTitle?: string;
  children: (closeSheet: () => void) => ReactNode;
}

/** A list row that opens its editor in a sheet. */
export function SheetRow({
  sheetTitle,
  children,
  ...rowProps
}: SheetRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <ListRow {...rowProps} onPress={() => setIsOpen(true)} />
      <Sheet
        visible={isOpen}
        title={sheetTitle ?? rowProps.title}
        onClose={closeSheet}>
        {children(closeSheet)}
      </Sheet>
    </>
  );
}
