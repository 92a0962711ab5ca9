import { useCallback, useEffect, useState } from 'react';
import { openingLink } from '../platform/openingLink';
import { MenuContext } from '../screens/common/account/MenuContext';
import { CrashBoundary } from '../screens/common/CrashBoundary';
import { ForbiddenScreen, UnknownLinkScreen } from '../screens/common/DeadEndScreens';
import { RecoveredPhoto } from '../screens/common/job/RecoveredPhoto';
import { readOtherTabs } from '../screens/transporter/readAhead';
import { startLiveUpdates } from '../services/liveUpdates';
import { startOutbox } from '../services/outbox/sending';
import { startSharingPosition } from '../services/position';
import { afterFirstReply } from '../services/queryClient';
import { Banners } from './Banners';
import { Container } from './Container';
import { linkingFor } from './linking';
import { screensFor } from './registry';
import { fetchScreensAhead } from './screenComponents';
import { Stack } from './Stack';
import { Tabs } from './Tabs';
import { TabsProvider } from './TabsContext';

/** The screens of one user. It is mounted afresh when the user's access changes. */
export function SignedInNavigator({ user }) {
  const [screens] = useState(() => screensFor(user));
  const [linking] = useState(() => linkingFor(screens));
  useEffect(() => startLiveUpdates(), []);
  useEffect(() => startOutbox(), []);
  useEffect(() => startSharingPosition(), []);
  useEffect(() => afterFirstReply(() => fetchScreensAhead(screens.sides)), [screens]);
  useEffect(() => afterFirstReply(() => readOtherTabs(user)), [user]);
  const drawTabs = useCallback(() => <Tabs tabs={screens.tabs} />, [screens]);
  const { tabs, stacked } = screens;
  // A link to another record reuses the open screen. The key keeps what was typed for one record
  // from being sent for the next.
  function screenLayout({ route: { name, params }, children }) {
    const keysItself = stacked.some((screen) => screen.name === name && screen.keysItself);
    const key = keysItself ? undefined : (params?.id ?? params?.code);
    return <CrashBoundary key={key}>{children}</CrashBoundary>;
  }
  const opensWhole = (route) =>
    stacked.some(({ name, inMenu, whole }) => name === route && (inMenu || whole));

  return (
    <MenuContext value={screens.menu}>
      <Container linking={linking} onReady={openingLink.markOpened}>
        <TabsProvider tabs={tabs}>
          <Stack.Navigator
            screenOptions={{ headerShown: false }}
            screenLayout={screenLayout}
            opensWhole={opensWhole}
          >
            <Stack.Screen name="Tabs">{drawTabs}</Stack.Screen>
            {stacked.map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
            {screens.forbidden.map(({ name }) => (
              <Stack.Screen key={name} name={name} component={ForbiddenScreen} />
            ))}
            <Stack.Screen name="UnknownLink" component={UnknownLinkScreen} />
          </Stack.Navigator>
        </TabsProvider>
        <Banners />
        <RecoveredPhoto />
      </Container>
    </MenuContext>
  );
}
