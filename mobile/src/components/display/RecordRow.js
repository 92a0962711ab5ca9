import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { dotted } from '../../format';
import { PaneContext, radius, space, useTheme } from '../../theme';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { StatusPill } from './StatusPill';

/** True inside a list on a desk. */
export const AsRowContext = createContext(false);

/** A RecordCard on one line. Beside an open record there is room for its main columns only. */
export function RecordRow({
  number,
  status,
  title,
  rows = [],
  figure,
  figureTone,
  note,
  noteTone = 'muted',
  onPress,
}) {
  const { colors } = useTheme();
  const isWhole = useContext(PaneContext) === 'whole';
  const Frame = onPress ? Touchable : View;
  return (
    <Frame onPress={onPress} style={[styles.row, { backgroundColor: colors.card }]}>
      <Text bold tone="primary" lines={1} style={styles.number}>
        {number}
      </Text>
      <Text bold lines={1} style={styles.title}>
        {title}
      </Text>
      {isWhole && (
        <Text tone="muted" lines={1} style={styles.details}>
          {dotted(...rows.map((row) => row?.text))}
        </Text>
      )}
      <View style={styles.status}>{status && <StatusPill {...status} />}</View>
      <Text bold align="right" tone={figureTone} lines={1} style={styles.figure}>
        {figure}
      </Text>
      {isWhole && (
        <Text align="right" tone={noteTone} lines={1} style={styles.note}>
          {note}
        </Text>
      )}
    </Frame>
  );
}

// Shares of the row, so that the columns of all rows line up.
const styles = StyleSheet.create({
  row: {
    minHeight: 34,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
  },
  number: { flex: 4 },
  title: { flex: 4 },
  details: { flex: 8 },
  status: { flex: 3, alignItems: 'flex-start' },
  figure: { flex: 4 },
  note: { flex: 3 },
});
