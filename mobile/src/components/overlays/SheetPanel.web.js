import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { column, radius, space, useIsWide, useTheme } from '../../theme';

/** The modal does this too, but not when a field in it took the keyboard first. */
function useFocusGivenBack() {
  const [opener] = useState(() => document.activeElement);
  useEffect(
    () => () => {
      if (document.activeElement === document.body) opener.focus({ preventScroll: true });
    },
    [opener],
  );
}

/**
 * A sheet's frame in a browser, where the phone's sheet and its gesture and animation libraries
 * would be a fifth of the download. On a wide screen it stands in the middle.
 */
export function SheetPanel({ heading, footer, tall, children }) {
  const { colors } = useTheme();
  const isWide = useIsWide();
  useFocusGivenBack();
  return (
    <View style={[styles.window, isWide && styles.wideWindow]}>
      <View
        style={[
          styles.panel,
          isWide && styles.widePanel,
          tall && styles.tall,
          { backgroundColor: colors.raised },
        ]}
      >
        {heading}
        <ScrollView
          tabIndex={0}
          style={{ outlineColor: colors.border }}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </ScrollView>
        {footer}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, justifyContent: 'flex-end', paddingTop: space.xl, pointerEvents: 'box-none' },
  wideWindow: { justifyContent: 'center', paddingBottom: space.xl },
  panel: {
    ...column,
    flexShrink: 1,
    paddingTop: space.md,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  widePanel: {
    maxWidth: 560,
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
  },
  tall: { flexGrow: 1 },
});
