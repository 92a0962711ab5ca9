import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { PaneContext, radius, space, useTheme } from '../../theme';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';

/** Inside a list on a desk, a row's place: `'listed'`, or `'open'` when its record is beside it. */
export const RowContext = createContext(null);

export const useIsTableRow = () => useContext(RowContext) !== null;

const ROW_HEIGHT = 30;

function Cell({ share, text, node, isMinor: _isMinor, ...words }) {
  if (node === undefined) {
    return (
      <Text variant="table" style={{ flex: share }} {...words}>
        {text}
      </Text>
    );
  }
  const alignItems = words.align === 'right' ? 'flex-end' : 'flex-start';
  return <View style={{ flex: share, alignItems }}>{node}</View>;
}

/**
 * One line of a list on a desk. A cell is a `text`, with Text's props, or a `node`. Its `share` of
 * the width lines up the columns, and one that `isMinor` gives way to an open record. `right` lies
 * outside the pressed area, so it may hold a button.
 */
export function TableRow({ cells, right, ...rest }) {
  const { colors, tones } = useTheme();
  const isOpen = useContext(RowContext) === 'open';
  const isWhole = useContext(PaneContext) === 'whole';
  const Frame = rest.onPress ? Touchable : View;
  // Text is cut short only where a tap shows it whole.
  const lines = rest.onPress && 1;
  const look = {
    backgroundColor: colors.card,
    borderColor: isOpen ? tones.primary.color : colors.card,
  };
  return (
    <View style={[styles.row, look]}>
      <Frame style={styles.cells} aria-current={isOpen || undefined} {...rest}>
        {cells.map(
          (cell, index) =>
            cell && (isWhole || !cell.isMinor) && <Cell key={index} lines={lines} {...cell} />,
        )}
      </Frame>
      {isWhole && right}
    </View>
  );
}

/** Makes rows of the desk's kind outside a PagedList. */
export function TableOnDesk({ children }) {
  const place = useContext(PaneContext) === 'phone' ? null : 'listed';
  return <RowContext value={place}>{children}</RowContext>;
}

/** A button no taller than a row. With no `onPress` it only keeps its column's place. */
export function RowButton({ label, onPress, ...rest }) {
  if (!onPress) return <View style={styles.button} />;
  return (
    <Touchable style={styles.button} onPress={() => onPress()} {...rest}>
      <Text variant="table" bold tone="primary">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: ROW_HEIGHT, flexDirection: 'row', borderWidth: 2, borderRadius: radius.input },
  cells: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  button: { width: 96, alignItems: 'center', justifyContent: 'center' },
});
