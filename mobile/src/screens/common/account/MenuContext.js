import { createContext } from 'react';

/** The registered screens that Profile or More leads to. */
export const MenuContext = createContext([]);
