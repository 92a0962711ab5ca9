import { Children, useContext } from 'react';
import { PaneContext } from '../../theme';
import { Stack } from './Stack';

const LINE = { flexDirection: 'row', alignItems: 'center' };

/** Parts of a list's header. They stand one above the other, but share a line on a whole desk. */
export function Toolbar({ shares = [], children }) {
  const isLine = useContext(PaneContext) === 'whole';
  // The same elements either way, so that a search keeps its text when a record opens beside it.
  return (
    <Stack style={isLine && LINE}>
      {Children.map(
        children,
        (child, index) => child && <Stack grow={isLine && (shares[index] ?? 1)}>{child}</Stack>,
      )}
    </Stack>
  );
}
