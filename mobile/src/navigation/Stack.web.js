import {
  createNavigatorFactory,
  StackRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { OpenRecordContext, PaneContext, useIsWide, useTheme } from '../theme';
import { SideBar } from './SideBar';

const DETAIL_WIDTH = 480;

/** Where each route stands. On a desk, the list that a record was opened from stays beside it. */
function panesOf(routes, isDesk, opensWhole) {
  const top = routes.length - 1;
  const list = routes.findLastIndex(({ name }, index) => index === 0 || opensWhole?.(name));
  return routes.map((_, index) => {
    if (!isDesk) return index === top ? 'phone' : 'covered';
    if (index === list) return index === top ? 'whole' : 'beside';
    return index === top ? 'detail' : 'covered';
  });
}

/** A record takes the keyboard, or Tab would first pass every row of its list, and then gives it back. */
function Pane({ place, recordId, children }) {
  const { colors } = useTheme();
  const pane = useRef(null);
  const isDetail = place === 'detail';
  useEffect(() => {
    const opener = document.activeElement;
    if (!isDetail || pane.current.contains(opener)) return undefined;
    pane.current.focus();
    return () => document.activeElement === document.body && opener.focus({ preventScroll: true });
  }, [isDetail, recordId]);
  return (
    <View
      ref={pane}
      tabIndex={isDetail ? -1 : undefined}
      aria-hidden={place === 'covered'}
      style={[StyleSheet.absoluteFill, styles[place], { borderColor: colors.border }]}
    >
      <PaneContext value={place === 'beside' || place === 'whole' ? place : 'phone'}>
        {children}
      </PaneContext>
    </View>
  );
}

/**
 * One navigator serves every width, so that a resized window loses nothing that was typed. It has a
 * desk's layout only with `opensWhole(name)`, which tells the lists from the records.
 */
function Navigator({ opensWhole, ...options }) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    StackRouter,
    options,
  );
  const isDesk = useIsWide() && Boolean(opensWhole);
  const panes = panesOf(state.routes, isDesk, opensWhole);
  return (
    <NavigationContent>
      <View style={styles.window}>
        {isDesk && <SideBar state={state} navigation={navigation} />}
        <View style={styles.window}>
          {state.routes.map(({ key, params }, index) => (
            <Pane key={key} place={panes[index]} recordId={params?.id}>
              <OpenRecordContext
                value={panes[index] === 'beside' ? state.routes[index + 1].params : undefined}
              >
                {descriptors[key].render()}
              </OpenRecordContext>
            </Pane>
          ))}
        </View>
      </View>
    </NavigationContent>
  );
}

export const Stack = createNavigatorFactory(Navigator)();

const styles = StyleSheet.create({
  window: { flex: 1, flexDirection: 'row' },
  // Unlike `display: none`, this keeps the layout, so a list comes back without being measured again.
  covered: { contentVisibility: 'hidden', zIndex: -1 },
  beside: { right: DETAIL_WIDTH },
  detail: { left: 'auto', width: DETAIL_WIDTH, borderLeftWidth: 1, outlineStyle: 'none' },
});

export const COVERED = styles.covered;
