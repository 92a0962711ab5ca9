import { CommonActions, StackActions } from '@react-navigation/native';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Count, Icon, Text, Touchable } from '../components';
import { MenuContext } from '../screens/common/account/MenuContext';
import { radius, space, TOUCH_TARGET, useTheme } from '../theme';
import { labelOfTab, TabsContext } from './TabsContext';

const WIDTH = 208;

function Destination({ screen, isCurrent, onPress }) {
  const { t } = useTranslation();
  const { tint, onTint } = useTheme().tones.primary;
  const color = isCurrent ? onTint : undefined;
  return (
    <Touchable
      role="link"
      aria-label={labelOfTab(screen, t)}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={[styles.destination, isCurrent && { backgroundColor: tint }]}
    >
      <Icon name={screen.icon} color={color} />
      <Text bold={isCurrent} grow style={color && { color }}>
        {t(screen.title)}
      </Text>
      {screen.count > 0 && <Count count={screen.count} style={styles.count} />}
    </Touchable>
  );
}

/** A desk's tabs and menu in one list, with Profile or More last. */
export function SideBar({ state, navigation }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const tabs = useContext(TabsContext);
  const menu = useContext(MenuContext);
  // A menu row that only leads to a tab's own screen would stand twice.
  const others = menu.filter(({ sameAs }) => !tabs.some(({ name }) => name === sameAs));
  const [{ state: tabState }] = state.routes;
  const isInMenu = (route) => menu.some(({ name }) => name === route.name);
  const current =
    state.routes.findLast(isInMenu) ?? tabState?.routes[tabState.index ?? 0] ?? tabs[0];

  function open({ name }) {
    if (!isInMenu({ name }))
      return navigation.dispatch(StackActions.popTo('Tabs', { screen: name }));
    const routes = [state.routes[0], { name }];
    return navigation.dispatch(CommonActions.reset({ ...state, routes, index: 1 }));
  }
  return (
    <View
      role="navigation"
      style={[styles.bar, { backgroundColor: colors.card, borderColor: colors.border }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Text variant="section" tone="primary" style={styles.name}>
          {t('app.appName')}
        </Text>
        {[...tabs.slice(0, -1), ...others, tabs.at(-1)].map((screen) => (
          <Destination
            key={screen.name}
            screen={screen}
            isCurrent={screen.name === current.name}
            onPress={() => open(screen)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { width: WIDTH, borderRightWidth: 1 },
  content: { padding: space.sm },
  name: { padding: space.md },
  destination: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.input,
  },
  count: { position: 'relative' },
});
