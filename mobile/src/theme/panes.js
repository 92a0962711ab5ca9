import { createContext, useContext } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { column } from './tokens';

const DESK_WIDTH = 1024;
const FULL_WIDTH = { width: '100%' };

/** Whether there is room for a side bar, and for a record beside its list. */
export const useIsWide = () => useWindowDimensions().width >= DESK_WIDTH && Platform.OS === 'web';

/** A screen has a `phone`'s width, or a desk's: `whole`, or `beside` the record opened from it. */
export const PaneContext = createContext('phone');

/** Undefined for a screen that is no tab. */
export const TabBarHeightContext = createContext(undefined);

/** The link parameters of the record that is open beside a list. */
export const OpenRecordContext = createContext(undefined);

/** The style that bounds a list's width. On a desk a list takes all there is. */
export const useListColumn = () => (useContext(PaneContext) === 'phone' ? column : FULL_WIDTH);
