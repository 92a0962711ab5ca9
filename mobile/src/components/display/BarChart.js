import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space, TOUCH_TARGET, useIsLargeText, useTheme } from '../../theme';
import { Text } from '../basics/Text';
import { Touchable } from '../basics/Touchable';
import { Inline, Stack } from '../layout/Stack';
import { Bar } from './ProgressBar';

const TALLEST = 112;

function Column({ bar, share, dimmed }) {
  const { color } = useTheme().tones[bar.tone ?? 'primary'];
  const height = Math.max(2, share * TALLEST);
  return (
    <>
      <Text variant="meta" bold={bar.selected}>
        {bar.short ?? bar.text}
      </Text>
      <View
        style={[styles.columnBar, { height, backgroundColor: color }, dimmed && styles.dimmed]}
      />
      <Text variant="meta" bold={bar.selected} tone={bar.selected ? undefined : 'muted'}>
        {bar.label}
      </Text>
    </>
  );
}

/** In large text a long name leaves no room for the figure, which then goes below it. */
function Caption({ bar }) {
  const isLargeText = useIsLargeText();
  return (
    <Inline align="flex-start" justify="space-between" wrap={isLargeText}>
      <Text grow={!isLargeText}>{bar.label}</Text>
      <Text bold>{bar.text}</Text>
    </Inline>
  );
}

const Ranked = ({ bar, share }) => (
  <>
    <Caption bar={bar} />
    <Bar share={share} tone={bar.tone} />
    {bar.hint ? (
      <Text variant="meta" tone="muted">
        {bar.hint}
      </Text>
    ) : null}
  </>
);

/**
 * Bars are `{label, value, text, short, hint, tone, selected, onPress}`: `value` only sizes the bar,
 * and `text` is the figure. Columns run through time, scrolled to the latest, and show `short` if
 * given; `horizontal` is a ranking. `max` fixes the scale, as for shares.
 */
export function BarChart({ label, bars, horizontal = false, max }) {
  const scroller = useRef(null);
  const top = max ?? Math.max(...bars.map((bar) => Number(bar.value)));
  const hasSelection = bars.some((bar) => bar.selected);
  const Shape = horizontal ? Ranked : Column;

  const items = bars.map((bar, index) => {
    const Frame = bar.onPress ? Touchable : View;
    return (
      <Frame
        key={index}
        accessible
        style={horizontal ? styles.ranked : styles.column}
        onPress={bar.onPress}
      >
        <Shape
          bar={bar}
          share={top > 0 ? Number(bar.value) / top : 0}
          dimmed={hasSelection && !bar.selected}
        />
      </Frame>
    );
  });
  if (horizontal)
    return (
      <Stack role="group" aria-label={label} gap="sm">
        {items}
      </Stack>
    );
  return (
    <ScrollView
      ref={scroller}
      horizontal
      role="group"
      aria-label={label}
      tabIndex={0}
      contentContainerStyle={styles.columns}
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
    >
      {items}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  ranked: { minHeight: TOUCH_TARGET, justifyContent: 'center', gap: space.xs },
  columns: { flexGrow: 1 },
  column: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: space.xs,
    paddingHorizontal: space.xs,
  },
  columnBar: { width: 28, borderTopLeftRadius: 6, borderTopRightRadius: 6 },
  dimmed: { opacity: 0.45 },
});
