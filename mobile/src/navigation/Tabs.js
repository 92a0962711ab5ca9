import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Count, Icon, Text } from '../components';
import { useFontScale } from '../platform/textSize';
import { useTheme } from '../theme';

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
  const isFocused = useIsFocused();
  const [isSeen, setSeen] = useState(isFocused);
  if (isFocused && !isSeen) setSeen(true);
  return isSeen ? children : null;
}

const screenLayout = ({ children }) => <OnceSeen>{children}</OnceSeen>;

export function Tabs({ tabs }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const labelHeight = LABEL_HEIGHT * Math.min(useFontScale(), MOST_FONT_SCALE);
  // A user's tabs never change while this is mounted, so their hooks keep their order.
  const counts = tabs.map((tab) => tab.useCount?.());

  return (
    <Tab.Navigator
      screenLayout={screenLayout}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarInactiveTintColor: colors.muted,
        tabBarStyle: { height: BAR_WITHOUT_LABEL + labelHeight + bottom },
      }}
    >
      {tabs.map(({ name, component, title, icon }, index) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{
            title: t(title),
            tabBarAccessibilityLabel: counts[index] ? `${t(title)} (${counts[index]})` : t(title),
            tabBarLabel: (label) => <TabLabel {...label} count={counts[index]} />,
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
