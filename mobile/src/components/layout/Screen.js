import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, useEffect, useState } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space, TabBarHeightContext, useTheme } from '../../theme';
import { keepToastsAbove } from '../overlays/toast';
import { Header } from './Header';
import { usePullToRefresh } from './usePullToRefresh';

const HeroStatusBar = () => (useIsFocused() ? <StatusBar style="light" /> : null);

function ScrollingBody({ onRefresh, dense, centred, children }) {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={[styles.content, dense && styles.dense, centred && styles.centred]}
    >
      {children}
    </ScrollView>
  );
}

function Footer({ children }) {
  const { colors } = useTheme();
  const isFocused = useIsFocused();
  const tabsHeight = useContext(TabBarHeightContext) ?? 0;
  const [height, setHeight] = useState(0);
  useEffect(
    () => (isFocused ? keepToastsAbove(tabsHeight + height) : undefined),
    [isFocused, tabsHeight, height],
  );
  return (
    <View
      style={[styles.footer, { borderColor: colors.border }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <View style={styles.footerContent}>{children}</View>
    </View>
  );
}

/**
 * The frame of every screen. The body scrolls, padded and spaced; with `scroll={false}` it is bare,
 * for a list or a map. `footer` stays pinned, above the keyboard too.
 */
export function Screen({ title, subtitle, right, hero, scroll = true, footer, children, ...body }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const aboveTabs = useContext(TabBarHeightContext) !== undefined;
  const bottom = aboveTabs ? 0 : insets.bottom;
  const frame = {
    backgroundColor: colors.background,
    paddingTop: title ? 0 : insets.top,
    paddingBottom: bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  return (
    <View style={[styles.fill, frame]}>
      {hero && <HeroStatusBar />}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {title ? (
          <Header title={title} subtitle={subtitle} right={right} hero={hero} overList={!scroll} />
        ) : null}
        {scroll ? (
          <ScrollingBody {...body}>{children}</ScrollingBody>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { ...column, flexGrow: 1, padding: space.lg, gap: space.md },
  dense: { paddingVertical: space.sm, gap: space.sm },
  centred: { justifyContent: 'center' },
  footer: { borderTopWidth: 1 },
  footerContent: {
    ...column,
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
});
