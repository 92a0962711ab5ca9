import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { PaneContext, TabBarHeightContext, useIsWide } from '../theme';
import { Tab } from './Tab';
import { TabBar, useTabBarHeight } from './TabBar';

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

export function Tabs({ tabs }) {
  const isWide = useIsWide();
  return (
    <TabBarHeightContext value={useTabBarHeight()}>
      <Tab.Navigator
        screenLayout={screenLayout}
        screenOptions={{ headerShown: false }}
        tabBar={(bar) => !isWide && <TabBar {...bar} />}
      >
        {tabs.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
    </TabBarHeightContext>
  );
}
