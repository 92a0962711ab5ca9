import { createNavigatorFactory, TabRouter, useNavigationBuilder } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { COVERED } from './Stack.web';

/** The phone's navigator brings headers, animations and colour tables that a page does not use. */
function Navigator({ tabBar, ...options }) {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(
    TabRouter,
    options,
  );
  return (
    <NavigationContent>
      <View style={{ flex: 1 }}>
        {state.routes.map(({ key }, index) => (
          <View
            key={key}
            aria-hidden={index !== state.index}
            style={[StyleSheet.absoluteFill, index !== state.index && COVERED]}
          >
            {descriptors[key].render()}
          </View>
        ))}
      </View>
      {tabBar({ state, navigation })}
    </NavigationContent>
  );
}

export const Tab = createNavigatorFactory(Navigator)();
