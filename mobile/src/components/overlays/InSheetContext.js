import { createContext } from 'react';

/** True inside a sheet, where a text input must tell the sheet about the keyboard. */
export const InSheetContext = createContext(false);
