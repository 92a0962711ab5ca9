export { ThemeProvider, useTheme } from './ThemeProvider';
export { column, radius, space, TOUCH_TARGET, TYPE_SCALE } from './tokens';
export { useIsLargeText } from './useIsLargeText';
export { OpenRecordContext, PaneContext, useIsWide, useListColumn } from './panes';
