import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CountedIcon, Text } from '../components';
import { useFontScale } from '../platform/textSize';
import { useTheme } from '../theme';

const Tab = createBottomTabNavigator();

const BAR_WITHOUT_LABEL = 40;
const LABEL_HEIGHT = 20;
// Four labels share the width, so they cannot grow as far as other text.
const MOST_FONT_SCALE = 1.2;

function TabLabel({ focused, color, children }) {
  return (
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
  );
}

export function Tabs({ tabs }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const labelHeight = LABEL_HEIGHT * Math.min(useFontScale(), MOST_FONT_SCALE);
  // A user's tabs never change while this is mounted, so their hooks keep their order.
  const counts = tabs.map((tab) => tab.useCount?.());

  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarLabelPosition: 'below-icon',
        tabBarLabel: TabLabel,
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
            tabBarIcon: ({ color }) => (
              <CountedIcon name={icon} color={color} count={counts[index]} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}
