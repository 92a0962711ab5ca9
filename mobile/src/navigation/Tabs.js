import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Count, Icon, Text } from '../components';
import { useFontScale } from '../platform/textSize';
import { PaneContext, useIsWide, useTheme } from '../theme';
import { labelOfTab, TabsContext } from './TabsContext';

const Tab = createBottomTabNavigator();

const BAR_WITHOUT_LABEL = 40;
const LABEL_HEIGHT = 20;
// Four labels share the width, so they cannot grow as far as other text.
const MOST_FONT_SCALE = 1.2;

// The count follows the label, so that a tab is read in the same order as it is named: 'Jobs (6)'.
function TabLabel({ focused, color, count, children }) {
  return (
    <View style={styles.label}>
      <Text
        variant="meta"
        bold={focused}
        lines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MOST_FONT_SCALE}
        style={{ color, flexShrink: 0 }}
      >
        {children}
      </Text>
      {count > 0 && <Count count={count} style={styles.count} />}
    </View>
  );
}

/** The first tab lies under whatever a link opens. Drawing its list would hold that screen up. */
function OnceSeen({ children }) {
  const isBeside = useContext(PaneContext) === 'beside';
  const isOnScreen = useIsFocused() || isBeside;
  const [isSeen, setSeen] = useState(isOnScreen);
  if (isOnScreen && !isSeen) setSeen(true);
  return isSeen ? children : null;
}

/** Of the tabs that lie beside a record, only the front one is on screen. */
function TabPane({ route, children }) {
  const pane = useContext(PaneContext);
  const isBehind = useNavigationState(
    ({ routes, index }) => pane === 'beside' && routes[index].key !== route.key,
  );
  return (
    <PaneContext value={isBehind ? 'whole' : pane}>
      <OnceSeen>{children}</OnceSeen>
    </PaneContext>
  );
}

const screenLayout = ({ route, children }) => <TabPane route={route}>{children}</TabPane>;
const noBar = () => null;

export function Tabs() {
  const tabs = useContext(TabsContext);
  const isWide = useIsWide();
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const labelHeight = LABEL_HEIGHT * Math.min(useFontScale(), MOST_FONT_SCALE);

  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      tabBar={isWide ? noBar : undefined}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: BAR_WITHOUT_LABEL + labelHeight + bottom },
      }}
    >
      {tabs.map(({ name, component, title, icon, count }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(title),
            tabBarAccessibilityLabel: labelOfTab({ title, count }, t),
            tabBarLabel: (label) => <TabLabel {...label} count={count} />,
            tabBarIcon: ({ color }) => <Icon name={icon} size={24} color={color} />,
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  label: { alignSelf: 'stretch', alignItems: 'center' },
  count: { top: -30, left: '50%', marginLeft: 6 },
});
