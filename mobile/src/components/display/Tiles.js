import { StyleSheet } from 'react-native';
import { space, useIsLargeText } from '../../theme';
import { IconDisc } from '../basics/Icon';
import { Text } from '../basics/Text';
import { Card } from '../layout/Card';
import { Inline } from '../layout/Stack';

const LONGEST_LARGE_FIGURE = 9;

/** Figures in two columns, or one in large text. Each tile is `{icon, label, value, hint, tone, onPress}`. */
export function Tiles({ tiles }) {
  const shown = tiles.filter(Boolean);
  const isLong = shown.some(({ value }) => String(value).length > LONGEST_LARGE_FIGURE);
  const flexBasis = useIsLargeText() ? '100%' : '40%';
  return (
    <Inline wrap gap="md" align="stretch">
      {shown.map(({ icon, label, value, hint, tone, onPress }) => (
        <Card key={label} gap="xs" onPress={onPress} style={[styles.tile, { flexBasis }]}>
          <Inline style={styles.heading}>
            <IconDisc name={icon} tone={tone} size={32} />
            <Text tone="muted" grow>
              {label}
            </Text>
          </Inline>
          <Text variant={isLong ? 'heading' : 'figure'}>{value}</Text>
          {hint ? (
            <Text variant="meta" tone="muted">
              {hint}
            </Text>
          ) : null}
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, padding: space.md },
  // As tall as a label of two lines, so that figures side by side stay level.
  heading: { minHeight: 42 },
});
