export { ThemeProvider, useTheme } from './ThemeProvider';
export { column, radius, space, TOUCH_TARGET, TYPE_SCALE } from './tokens';
export { sharedStyle } from './sharedStyle';
export { useIsLargeText } from './useIsLargeText';
export {
  OpenRecordContext,
  PaneContext,
  TabBarHeightContext,
  useIsWide,
  useListColumn,
} from './panes';
