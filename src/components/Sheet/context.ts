import {createContext} from 'react';

/** True inside a Sheet, where a text field must use the sheet's own input. */
export const InsideSheetContext = createContext(false);

/** Counts a sheet as open until the returned function is called. */
export const RegisterSheetContext = createContext<() => () => void>(() => {
  throw new Error('Sheet requires a SheetProvider ancestor.');
});
